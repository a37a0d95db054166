"""Invite codes: eight characters of Crockford's base32."""

import re
import secrets

ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_LENGTH = 8
CODE_PATTERN = re.compile(f"[{ALPHABET}]{{{CODE_LENGTH}}}")
SEPARATOR_PATTERN = re.compile(r"[\s-]")
CONFUSABLE_LETTERS = str.maketrans("ILO", "110")


def generate_code() -> str:
    return "".join(secrets.choice(ALPHABET) for _ in range(CODE_LENGTH))


def normalize_code(text: str) -> str | None:
    """Return the canonical form of a typed code, or None if text cannot be a code."""
    code = SEPARATOR_PATTERN.sub("", text).upper().translate(CONFUSABLE_LETTERS)
    return code if CODE_PATTERN.fullmatch(code) else None
