import pytest

from dev.databases import exit_if_unreachable
from dev.processes import find_free_port
from dev.sample_data.loader import load_sample_data
from kinspoon import models
from tests.server.support import get_person, list_revisions


@pytest.mark.parametrize(("name", "scheme"), [("database_url", "postgresql"), ("redis_url", "redis")])
def test_unreachable_server_gets_a_one_line_error_that_names_the_variable(settings, name, scheme):
    unreachable_settings = settings.model_copy(update={name: f"{scheme}://127.0.0.1:{find_free_port()}"})

    with pytest.raises(SystemExit, match=rf"\A.*{name.upper()}.*\Z"):
        exit_if_unreachable(unreachable_settings)


def test_sample_lasagna_has_six_versions_by_five_members(database, media_store, create_user):
    load_sample_data(database, media_store)
    owner = create_user("Anna")

    [lasagna] = [
        recipe for recipe in owner.get_sync_page()["recipes"] if recipe["content"]["title"] == "Sunday Lasagna"
    ]

    authors = [get_person(owner, revision["author_id"])["display_name"] for revision in list_revisions(owner, lasagna)]
    assert authors == ["Julia", "Anna", "Rosa", "Theo", "Rosa", "Marco"]


@pytest.mark.usefixtures("stranger")
def test_sample_data_is_not_loaded_into_a_database_in_use(database, media_store, count_rows):
    load_sample_data(database, media_store)

    assert count_rows(models.Recipe) == 0
