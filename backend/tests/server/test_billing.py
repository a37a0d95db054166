from tests.server.support import YEAR_2100_MS, buy_premium, get_error


def test_receipt_sets_premium_until(owner):
    assert buy_premium(owner)["premium_until"] == "2100-01-01T00:00:00Z"


def test_renewal_of_the_same_transaction_extends_premium(owner):
    buy_premium(owner, expiry_ms=0)

    assert buy_premium(owner)["premium_until"] == "2100-01-01T00:00:00Z"


def test_replayed_receipt_does_not_undo_a_renewal(owner):
    buy_premium(owner)

    assert buy_premium(owner, expiry_ms=0)["premium_until"] == "2100-01-01T00:00:00Z"


def test_restoring_an_older_purchase_does_not_shorten_premium(owner):
    buy_premium(owner)

    profile = owner.request_json("POST", "/billing/receipts", {"receipt": "fake:older:0"})

    assert profile["premium_until"] == "2100-01-01T00:00:00Z"


def test_transaction_belongs_to_one_user(owner, stranger):
    body = {"receipt": f"fake:shared:{YEAR_2100_MS}"}
    owner.request_json("POST", "/billing/receipts", body)

    response = stranger.send_request("POST", "/billing/receipts", body)

    assert get_error(response) == (409, "receipt_in_use")
    assert stranger.request_json("GET", "/me")["premium_until"] is None


def test_unverifiable_receipt_is_refused(owner):
    assert get_error(owner.send_request("POST", "/billing/receipts", {"receipt": "x"})) == (400, "invalid_receipt")
