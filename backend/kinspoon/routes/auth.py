from fastapi import APIRouter

from kinspoon.adapters.rate_limiter import RateLimit
from kinspoon.errors import ApiError
from kinspoon.routes.dependencies import ClientAddress, Context, CurrentPrincipal
from kinspoon.schemas.accounts import (
    AppleSignIn,
    GoogleSignIn,
    SessionToken,
    SignInCodeRequest,
    SignInCodeVerification,
    SignInResult,
)
from kinspoon.services import accounts, sessions, sign_in_codes

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code/request", operation_id="requestSignInCode", status_code=204)
def request_sign_in_code(body: SignInCodeRequest, client_address: ClientAddress, context: Context) -> None:
    context.rate_limiter.consume_quota(RateLimit.SIGN_IN_REQUESTS_PER_CLIENT, client_address)
    context.rate_limiter.consume_quota(RateLimit.CODE_REQUESTS_PER_EMAIL, body.email)
    with context.database.begin_transaction() as session:
        code = sign_in_codes.issue_code(session, email=body.email, secret_key=context.secret_key)
    sign_in_codes.send_code(context.mailer, email=body.email, code=code)


@router.post("/code/verify", operation_id="verifySignInCode")
def verify_sign_in_code(body: SignInCodeVerification, client_address: ClientAddress, context: Context) -> SignInResult:
    context.rate_limiter.consume_quota(RateLimit.SIGN_IN_REQUESTS_PER_CLIENT, client_address)
    with context.database.begin_transaction() as session:
        error_code = sign_in_codes.redeem_code(session, email=body.email, code=body.code, secret_key=context.secret_key)
        if error_code is None:
            user = accounts.get_or_create_user(session, email=body.email)
            return sessions.start_session(session, user=user, secret_key=context.secret_key)
    # Raised after the commit, which records the failed attempt.
    raise ApiError(error_code)


@router.post("/apple", operation_id="signInWithApple")
def sign_in_with_apple(body: AppleSignIn, client_address: ClientAddress, context: Context) -> SignInResult:
    context.rate_limiter.consume_quota(RateLimit.SIGN_IN_REQUESTS_PER_CLIENT, client_address)
    identity = context.apple_verifier.verify_token(body.id_token, nonce=body.nonce)
    with context.database.begin_transaction() as session:
        user = accounts.resolve_identity(session, identity=identity, suggested_name=body.display_name)
        return sessions.start_session(session, user=user, secret_key=context.secret_key)


@router.post("/google", operation_id="signInWithGoogle")
def sign_in_with_google(body: GoogleSignIn, client_address: ClientAddress, context: Context) -> SignInResult:
    context.rate_limiter.consume_quota(RateLimit.SIGN_IN_REQUESTS_PER_CLIENT, client_address)
    identity = context.google_verifier.verify_token(body.id_token, nonce=None)
    with context.database.begin_transaction() as session:
        user = accounts.resolve_identity(session, identity=identity, suggested_name=identity.given_name)
        return sessions.start_session(session, user=user, secret_key=context.secret_key)


@router.post("/session/renew", operation_id="renewSession")
def renew_session(principal: CurrentPrincipal, context: Context) -> SessionToken:
    with context.database.begin_transaction() as session:
        return sessions.renew_session(session, principal=principal, secret_key=context.secret_key)


@router.delete("/session", operation_id="signOut", status_code=204)
def end_session(principal: CurrentPrincipal, context: Context) -> None:
    with context.database.begin_transaction() as session:
        sessions.end_session(session, principal=principal)
