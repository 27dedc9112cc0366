"""Argon2id password hashing, run in a thread so that it does not block the event loop."""

import asyncio

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

from app.core.tokens import generate_token

# OWASP's recommended parameters: 19 MiB, 2 iterations, 1 lane.
PASSWORD_HASHER = PasswordHasher(time_cost=2, memory_cost=19_456, parallelism=1)
UNMATCHABLE_HASH = PASSWORD_HASHER.hash(generate_token())


async def hash_password(password: str) -> str:
    return await asyncio.to_thread(PASSWORD_HASHER.hash, password)


async def verify_password(password_hash: str | None, password: str) -> bool:
    """Return whether password matches. A password_hash of None takes equally long, so timing reveals no account."""
    try:
        return await asyncio.to_thread(PASSWORD_HASHER.verify, password_hash or UNMATCHABLE_HASH, password)
    except VerifyMismatchError:
        return False
