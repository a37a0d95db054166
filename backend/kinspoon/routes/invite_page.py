"""The web page behind an invite link. It never reads the database, so it reveals nothing about the cookbook."""

from pathlib import Path

from fastapi import APIRouter, Request, Response
from fastapi.templating import Jinja2Templates

from kinspoon.services import invite_codes

CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'"

router = APIRouter()
templates = Jinja2Templates(directory=Path(__file__).parents[1] / "templates")


@router.get("/join/{code}", include_in_schema=False)
def get_invite_page(code: str, request: Request) -> Response:
    normalized_code = invite_codes.normalize_code(code)
    return templates.TemplateResponse(
        request,
        "invite.html",
        {"code": normalized_code},
        status_code=200 if normalized_code else 404,
        headers={"Content-Security-Policy": CONTENT_SECURITY_POLICY},
    )
