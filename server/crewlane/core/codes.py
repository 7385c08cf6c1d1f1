"""Codes that people read from a mail and type."""

import secrets
from hashlib import sha256

CODE_LENGTH = 8
# Without the look-alike characters 0, O, 1, I, L, 2, Z, 5, S, 8, B, U and V.
CODE_ALPHABET = "34679ACDEFGHJKMNPQRTWXY"


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def normalize_code(typed_code: str) -> str:
    return "".join(character for character in typed_code.upper() if character.isalnum())


def hash_code(code: str) -> str:
    return sha256(code.encode()).hexdigest()
