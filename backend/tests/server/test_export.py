from tests.server.support import build_content, change_first_quantity, get_values, list_revisions


def export_recipes(user):
    return user.request_json("GET", "/me/export")


def omit_keys(mapping, *keys):
    return {key: value for key, value in mapping.items() if key not in keys}


def test_export_names_its_format_and_version(owner):
    export = export_recipes(owner)

    assert (export["format"], export["version"]) == ("kinspoon-recipes", 1)


def test_export_holds_every_field_and_revision_of_a_recipe(owner, photographed_recipe):
    recipe = owner.save_recipe(photographed_recipe, ingredients=change_first_quantity(photographed_recipe, 3))
    revisions = [omit_keys(revision, "previous_content") for revision in reversed(list_revisions(owner, recipe))]

    [exported_recipe] = export_recipes(owner)["recipes"]

    assert exported_recipe == omit_keys(recipe, "latest_change", "review") | {"revisions": revisions}


def test_export_names_an_author_who_has_left(owner, member, recipe, cookbook_id):
    owner.remove_member(cookbook_id, member.user_id)

    assert recipe["created_by"] in get_values(export_recipes(owner)["people"], "id")


def test_export_holds_only_the_recipes_that_the_user_can_read(owner, member, stranger, recipe, cookbook_id):
    own_recipe = owner.create_recipe(owner.get_default_cookbook_id(), build_content())
    member.create_recipe(member.get_default_cookbook_id(), build_content())
    stranger.create_recipe(stranger.create_cookbook("Other family"), build_content())
    owner.request_json("DELETE", f"/recipes/{owner.create_recipe(cookbook_id, build_content())['id']}")

    export = export_recipes(owner)

    assert get_values(export["recipes"], "id") == [recipe["id"], own_recipe["id"]]
    assert get_values(export["cookbooks"], "name") == ["My recipes", "Moretti Family"]
    assert get_values(export["people"], "display_name") == ["Anna", "Julia"]
