from datetime import timedelta

import pytest

from kinspoon import models
from kinspoon.services.invite_codes import normalize_code
from tests.server.support import get_cookbook, get_error, run_concurrently

INVALID_INVITE = {"code": "invalid_invite", "message": "This invite is no longer valid"}


@pytest.fixture
def invite(owner, cookbook_id):
    return owner.create_invite(cookbook_id)


def send_acceptance(user, invite):
    return user.send_request("POST", f"/invites/{invite['code']}/accept")


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [(" k7mp 4xq2 ", "K7MP4XQ2"), ("K7MP-4XQ2", "K7MP4XQ2"), ("OoIiLl22", "00111122"), ("K7MP", None)],
)
def test_typed_code_is_normalized(text, expected_code):
    assert normalize_code(text) == expected_code


def test_invite_is_accepted_in_lower_case_with_a_space(stranger, invite, cookbook_id):
    typed_code = f"{invite['code'][:4]} {invite['code'][4:]}".lower()

    assert stranger.accept_invite({"code": typed_code})["id"] == cookbook_id


@pytest.mark.usefixtures("recipe")
def test_preview_names_the_cookbook_and_the_inviter(stranger, invite):
    preview = stranger.request_json("GET", f"/invites/{invite['code']}")

    assert (preview["cookbook_name"], preview["inviter"]["display_name"]) == ("Moretti Family", "Anna")
    assert (preview["recipe_count"], preview["member_count"], preview["joined_cookbook_id"]) == (1, 2, None)


def test_invite_admits_one_of_several_simultaneous_users(create_user, invite):
    users = [create_user(f"Cousin{index}") for index in range(4)]

    responses = run_concurrently(lambda user: send_acceptance(user, invite), users)

    assert sorted(response.status_code for response in responses) == [200, 404, 404, 404]


def test_replayed_acceptance_succeeds(stranger, invite):
    cookbook = stranger.accept_invite(invite)

    assert stranger.accept_invite(invite) == cookbook


def test_preview_of_a_used_invite_leads_its_member_to_the_cookbook(stranger, invite, cookbook_id):
    stranger.accept_invite(invite)

    assert stranger.request_json("GET", f"/invites/{invite['code']}")["joined_cookbook_id"] == cookbook_id


def test_removed_member_cannot_rejoin_with_their_used_invite(owner, stranger, invite, cookbook_id):
    stranger.accept_invite(invite)
    owner.remove_member(cookbook_id, stranger.user_id)

    assert send_acceptance(stranger, invite).json() == INVALID_INVITE


@pytest.mark.parametrize("action", ["accept", "decline"])
def test_existing_member_does_not_consume_an_invite(owner, member, invite, cookbook_id, action):
    member.request_json("POST", f"/invites/{invite['code']}/{action}")

    assert owner.request_json("GET", f"/cookbooks/{cookbook_id}/invites") == [invite]


@pytest.mark.parametrize(("age_days", "expected_status"), [(6, 200), (7, 404)])
def test_invite_is_valid_for_seven_days(stranger, invite, backdate_column, age_days, expected_status):
    backdate_column(models.Invite.expires_at, timedelta(days=age_days))

    assert send_acceptance(stranger, invite).status_code == expected_status


def test_revoked_invite_is_no_longer_valid(owner, stranger, invite, cookbook_id):
    owner.request_json("DELETE", f"/cookbooks/{cookbook_id}/invites/{invite['id']}")

    assert send_acceptance(stranger, invite).json() == INVALID_INVITE


def test_declined_invite_is_no_longer_pending(owner, stranger, invite, cookbook_id):
    stranger.request_json("POST", f"/invites/{invite['code']}/decline")

    assert owner.request_json("GET", f"/cookbooks/{cookbook_id}/invites") == []


def test_removed_former_owner_cannot_rejoin_with_their_own_invite(owner, member, invite, cookbook_id):
    owner.request_json("PUT", f"/cookbooks/{cookbook_id}/owner", {"user_id": member.user_id})
    member.remove_member(cookbook_id, owner.user_id)

    assert send_acceptance(owner, invite).json() == INVALID_INVITE


def test_personal_cookbook_cannot_be_shared(owner):
    response = owner.send_request("POST", f"/cookbooks/{owner.get_default_cookbook_id()}/invites")

    assert get_error(response) == (403, "forbidden")


def test_eight_simultaneous_acceptances_cannot_exceed_twenty_members(owner, create_member, create_user, cookbook_id):
    for index in range(16):
        create_member(f"Member{index}")
    attempts = [(create_user(f"Cousin{index}"), owner.create_invite(cookbook_id)) for index in range(8)]

    responses = run_concurrently(lambda attempt: send_acceptance(*attempt), attempts)

    assert sorted(response.status_code for response in responses) == [200] * 3 + [409] * 5
    assert len(get_cookbook(owner, cookbook_id)["members"]) == 20


def test_invite_page_links_to_the_app(http_client, invite):
    assert f'href="kinspoon://invite/{invite["code"]}"' in http_client.get(invite["url"]).text


def test_invite_page_is_the_same_whether_or_not_the_cookbook_exists(http_client, owner, invite, cookbook_id):
    page = http_client.get(invite["url"]).text

    owner.request_json("DELETE", f"/cookbooks/{cookbook_id}")

    assert http_client.get(invite["url"]).text == page


def test_invite_page_does_not_echo_a_malformed_code(http_client):
    response = http_client.get("/join/<marquee>")

    assert response.status_code == 404
    assert "marquee" not in response.text
