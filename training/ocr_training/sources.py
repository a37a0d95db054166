"""The public Git repositories that hold the training data, each pinned to a commit."""

import subprocess
from dataclasses import dataclass
from pathlib import Path


@dataclass(frozen=True)
class Source:
    repository: str
    commit: str

    def get_git_directory(self, work_directory: Path) -> Path:
        return work_directory / "sources" / self.repository.split("/")[1]

    def run_git(self, work_directory: Path, *arguments: str) -> bytes:
        command = ["git", "-C", str(self.get_git_directory(work_directory)), *arguments]
        return subprocess.run(command, capture_output=True, check=True).stdout

    def fetch_commit(self, work_directory: Path) -> None:
        self.get_git_directory(work_directory).mkdir(parents=True, exist_ok=True)
        self.run_git(work_directory, "init", "--bare")
        self.run_git(work_directory, "fetch", "--depth=1", f"https://github.com/{self.repository}", self.commit)

    def list_files(self, work_directory: Path) -> list[str]:
        return self.run_git(work_directory, "ls-tree", "-rz", "--name-only", self.commit).decode().split("\0")

    def read_file(self, work_directory: Path, path: str) -> bytes:
        return self.run_git(work_directory, "cat-file", "blob", f"{self.commit}:{path}")


FONTS = Source("google/fonts", "c374b2db248f866e89e5310e705de9c86c8d1a97")
INGREDIENT_PHRASES = Source("nytimes/ingredient-phrase-tagger", "e414c2ca279f23c99c8338ceba00653d88d40dfe")
RECIPES = Source("LukeSmithxyz/based.cooking", "a3eca801de59267d54e982a7f7a0e8e043a5532e")
MODERN_FRENCH_PAGES = Source("HTR-United/cremma-wikipedia", "93dcb48ad724b1d021aa02c35fc19dfc139bdc8d")
FRENCH_WILLS = Source("HTR-United/CREMMA-AN-TestamentDePoilus", "6d66f248d349bb26d679ffec1ed3b32c5b0edf96")
QUEBEC_MANUSCRIPTS = Source("banq-dcn/Copiste-d-un-jour", "a3636d2e151b4312973cfb88438a0c4ccd1eb523")
ENGLISH_LETTERS = Source(
    "PSL-Chartes-HTR-Students/HN2021-Memorials_Jane_Lathrop_Stanford", "9266adbc8aea6564b4b8447bcbe205ae1c1e87f2"
)
MANUSCRIPTS = (ENGLISH_LETTERS, QUEBEC_MANUSCRIPTS, FRENCH_WILLS, MODERN_FRENCH_PAGES)
ALL_SOURCES = (FONTS, INGREDIENT_PHRASES, RECIPES, *MANUSCRIPTS)
