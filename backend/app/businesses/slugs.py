"""The last path segment of a business's booking page."""

import re
import secrets

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.businesses.models import Business
from app.core.text import fold_text

MAX_GENERATED_SLUG_LENGTH = 50


async def generate_slug(db_session: AsyncSession, business_name: str) -> str:
    """Return an unused slug derived from business_name."""
    words = re.findall(r"[a-z0-9]+", fold_text(business_name).replace("'", ""))
    base_slug = "-".join(words)[:MAX_GENERATED_SLUG_LENGTH].strip("-") or "practice"
    # Concurrent sign-ups with one name would otherwise both find base_slug unused.
    await db_session.execute(select(func.pg_advisory_xact_lock(func.hashtext(base_slug))))
    slug = base_slug
    while await db_session.scalar(select(exists().where(Business.slug == slug))):
        slug = f"{base_slug}-{secrets.token_hex(2)}"
    return slug
