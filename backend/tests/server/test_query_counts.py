"""The number of SQL statements of a request must not grow with the number of rows."""

import pytest
from sqlalchemy import event

from tests.server.support import build_cart_item, build_content, change_cart, copy_recipe


@pytest.fixture
def count_statements(engine):
    statements = []

    def record_statement(connection, cursor, statement, *_):
        statements.append(statement)

    def run_and_count(function, *arguments, **keyword_arguments):
        statements.clear()
        function(*arguments, **keyword_arguments)
        assert statements
        return len(statements)

    event.listen(engine, "before_cursor_execute", record_statement)
    yield run_and_count
    event.remove(engine, "before_cursor_execute", record_statement)


@pytest.fixture
def add_rows(owner, create_member, photographed_recipe, cookbook_id):
    def add_one_of_each(index):
        member = create_member(f"Cousin{index}")
        member.save_recipe(member.get_recipe(photographed_recipe["id"]), title=f"Title {index}")
        copy_recipe(member, photographed_recipe, cookbook_id)
        deleted_recipe = owner.create_recipe(owner.create_cookbook(f"Cookbook {index}"), build_content())
        owner.request_json("DELETE", f"/recipes/{deleted_recipe['id']}")
        owner.create_invite(cookbook_id)
        owner.create_capture_job("manual")
        change_cart(owner, created=[build_cart_item()])

    return add_one_of_each


def test_reads_use_a_constant_number_of_statements(owner, photographed_recipe, cookbook_id, add_rows, count_statements):
    paths = [
        "/sync",
        "/me/export",
        "/deleted-recipes",
        "/capture-jobs",
        f"/recipes/{photographed_recipe['id']}/revisions",
        *(f"/cookbooks/{cookbook_id}/{name}" for name in ("activity", "members", "invites")),
    ]
    add_rows(0)
    initial_counts = {path: count_statements(owner.request_json, "GET", path) for path in paths}

    for index in range(1, 4):
        add_rows(index)

    assert {path: count_statements(owner.request_json, "GET", path) for path in paths} == initial_counts


def test_cart_batch_uses_a_constant_number_of_statements(owner, count_statements):
    def change_items(item_count):
        items = [build_cart_item(unit="g" if index % 2 else None) for index in range(item_count)]
        change_cart(owner, created=items, updated=[{"id": item["id"], "checked": True} for item in items])

    assert count_statements(change_items, 30) == count_statements(change_items, 2)
