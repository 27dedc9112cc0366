"""Cheap password hashes, for the temporary databases of tests, which create an account for almost every test."""

from collections.abc import Iterator
from contextlib import contextmanager
from unittest.mock import patch

from argon2 import PasswordHasher, profiles

from app.auth import passwords
from app.core.tokens import generate_token


@contextmanager
def use_low_cost_hasher() -> Iterator[None]:
    """Make this process hash with Argon2's lowest parameters."""
    hasher = PasswordHasher.from_parameters(profiles.CHEAPEST)
    with patch.multiple(passwords, PASSWORD_HASHER=hasher, UNMATCHABLE_HASH=hasher.hash(generate_token())):
        yield
