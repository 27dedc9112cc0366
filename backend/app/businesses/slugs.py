"""The last path segment of a business's booking page."""

import re
import secrets

from sqlalchemy import bindparam, delete, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.businesses.models import Business, SlugRedirect
from app.core.errors import ValidationFailedError
from app.core.text import fold_text

MAX_GENERATED_SLUG_LENGTH = 50
REDIRECT_TARGET_ID = select(SlugRedirect.business_id).where(SlugRedirect.slug == bindparam("slug")).scalar_subquery()
SLUG_QUERY = select(Business).where(or_(Business.slug == bindparam("slug"), Business.id == REDIRECT_TARGET_ID))


async def find_business_by_slug(db_session: AsyncSession, slug: str) -> Business | None:
    """Return the business whose current or former slug is slug."""
    return (await db_session.scalars(SLUG_QUERY, {"slug": slug})).first()


async def lock_slug(db_session: AsyncSession, slug: str) -> None:
    """Without this lock, two concurrent requests would both find slug unused."""
    await db_session.execute(select(func.pg_advisory_xact_lock(func.hashtext(slug))))


async def generate_slug(db_session: AsyncSession, business_name: str) -> str:
    """Return an unused slug derived from business_name."""
    words = re.findall(r"[a-z0-9]+", fold_text(business_name).replace("'", ""))
    base_slug = "-".join(words)[:MAX_GENERATED_SLUG_LENGTH].strip("-") or "practice"
    await lock_slug(db_session, base_slug)
    slug = base_slug
    while await find_business_by_slug(db_session, slug):
        slug = f"{base_slug}-{secrets.token_hex(2)}"
    return slug


async def change_slug(db_session: AsyncSession, business: Business, slug: str) -> None:
    """Assign slug to business, and keep its previous slug as a redirect."""
    await lock_slug(db_session, slug)
    slug_owner = await find_business_by_slug(db_session, slug)
    if slug_owner and slug_owner.id != business.id:
        raise ValidationFailedError({"slug": "Another practice already uses this address."})
    await db_session.execute(delete(SlugRedirect).where(SlugRedirect.slug == slug))
    db_session.add(SlugRedirect(business_id=business.id, slug=business.slug))
    business.slug = slug
