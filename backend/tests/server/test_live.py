import pytest

from kinspoon.routes import live
from tests.server.support import SYNC_MESSAGE, build_cart_item, change_cart, connect_user


def receive_close_code(websocket):
    while (message := websocket.receive())["type"] != "websocket.close":
        continue
    return message["code"]


@pytest.fixture
def record_notifications(database, monkeypatch):
    def start_recording():
        user_ids = set()
        monkeypatch.setattr(database.notifier, "notify_users", lambda notified: user_ids.update(map(str, notified)))
        return user_ids

    return start_recording


def test_save_through_another_api_instance_reaches_a_member(http_client, start_api, owner, member, recipe):
    member.http_client = start_api()

    with connect_user(http_client, owner) as websocket:
        member.save_recipe(recipe, title="New")

        assert websocket.receive_json() == SYNC_MESSAGE


def test_removal_notifies_the_removed_member(owner, member, cookbook_id, record_notifications):
    notified_ids = record_notifications()

    owner.remove_member(cookbook_id, member.user_id)

    assert notified_ids == {owner.user_id, member.user_id}


def test_removed_member_is_not_notified_of_later_changes(owner, member, recipe, cookbook_id, record_notifications):
    owner.remove_member(cookbook_id, member.user_id)
    notified_ids = record_notifications()

    owner.save_recipe(recipe, title="New")

    assert notified_ids == {owner.user_id}


@pytest.mark.usefixtures("recipe")
def test_finished_cover_notifies_every_member(owner, member, run_jobs, record_notifications):
    notified_ids = record_notifications()

    run_jobs()

    assert notified_ids == {owner.user_id, member.user_id}


def test_cart_change_notifies_only_its_user(member, record_notifications):
    notified_ids = record_notifications()

    change_cart(member, created=[build_cart_item()])

    assert notified_ids == {member.user_id}


def test_sign_out_closes_the_socket(http_client, owner):
    with connect_user(http_client, owner) as websocket:
        owner.request_json("DELETE", "/auth/session")

        assert receive_close_code(websocket) == 4401


@pytest.mark.parametrize(("handshake", "expected_code"), [('{"token": "wrong"}', 4401), ("hello", 1008)])
def test_invalid_handshake_closes_the_socket(http_client, handshake, expected_code):
    with http_client.websocket_connect("/live") as websocket:
        websocket.send_text(handshake)

        assert receive_close_code(websocket) == expected_code


def test_missing_handshake_closes_the_socket(http_client, monkeypatch):
    monkeypatch.setattr(live, "HANDSHAKE_TIMEOUT_SECONDS", 0)

    with http_client.websocket_connect("/live") as websocket:
        assert receive_close_code(websocket) == 1008
