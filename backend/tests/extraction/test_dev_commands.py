import io
import json

from dev import extract_recipes, parse_ingredients


def read_json_lines(capsys):
    return [json.loads(line) for line in capsys.readouterr().out.splitlines()]


def test_parse_ingredients_prints_one_row_per_line(monkeypatch, capsys):
    monkeypatch.setattr("sys.stdin", io.StringIO("2 cups flour\n\nsalt\n"))
    parse_ingredients.main()
    assert [row["name"] for row in read_json_lines(capsys)] == ["flour", "", "salt"]


def test_extract_recipes_continues_after_failed_file(monkeypatch, capsys, tmp_path):
    monkeypatch.chdir(tmp_path)
    (tmp_path / "empty.txt").write_text("")
    (tmp_path / "toast.txt").write_text("Cheese Toast\n2 slices bread")
    monkeypatch.setattr("sys.argv", ["extract_recipes", "--kind", "text", "empty.txt", "toast.txt"])
    extract_recipes.main()
    assert [row.get("error") or row["title"] for row in read_json_lines(capsys)] == [
        "No recipe found in this text",
        "Cheese Toast",
    ]
