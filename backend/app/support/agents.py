"""Support agents' accounts, console sessions and presence."""

from datetime import datetime, timedelta

from pydantic import BaseModel, Field
from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.passwords import hash_password, verify_password
from app.core.errors import InvalidCredentialsError
from app.core.schemas import Email, Name
from app.core.tokens import generate_token, hash_token
from app.support.models import SupportAgent, SupportAgentSession

AGENT_SESSION_LIFETIME = timedelta(hours=12)
# A browser runs the timers of a background tab as seldom as once a minute.
PRESENCE_TIMEOUT = timedelta(seconds=75)


class AgentAccount(BaseModel, hide_input_in_errors=True):
    email: Email
    display_name: Name
    password: str = Field(min_length=12, max_length=200)


async def create_support_agent(db_session: AsyncSession, email: str, display_name: str, password: str) -> SupportAgent:
    """Create the agent. For an existing email, replace the name and password and end the sessions.

    Raise pydantic.ValidationError when a value is invalid.
    """
    account = AgentAccount(email=email, display_name=display_name, password=password)
    agent = await db_session.scalar(select(SupportAgent).filter_by(email=account.email))
    agent = agent or SupportAgent(email=account.email)
    agent.display_name = account.display_name
    agent.password_hash = await hash_password(account.password)
    db_session.add(agent)
    await db_session.flush()
    await db_session.execute(delete(SupportAgentSession).filter_by(agent_id=agent.id))
    return agent


async def create_agent_session(db_session: AsyncSession, email: str, password: str, current_time: datetime) -> str:
    """Check the credentials and return the new session's token."""
    agent = await db_session.scalar(select(SupportAgent).filter_by(email=email))
    is_match = await verify_password(agent.password_hash if agent else None, password)
    if agent is None or not is_match:
        raise InvalidCredentialsError("email and password match no support agent")
    await db_session.execute(delete(SupportAgentSession).where(SupportAgentSession.expires_at <= current_time))
    token = generate_token()
    db_session.add(
        SupportAgentSession(
            agent=agent,
            token_hash=hash_token(token),
            expires_at=current_time + AGENT_SESSION_LIFETIME,
            last_heartbeat_at=current_time,
        )
    )
    return token


async def find_agent_session(
    db_session: AsyncSession, token: str, current_time: datetime
) -> SupportAgentSession | None:
    query = select(SupportAgentSession).filter_by(token_hash=hash_token(token))
    return (await db_session.scalars(query.where(SupportAgentSession.expires_at > current_time))).first()


async def is_any_agent_online(db_session: AsyncSession, current_time: datetime) -> bool:
    """An agent is online while a signed-in console keeps sending heartbeats."""
    has_heartbeat = exists().where(SupportAgentSession.last_heartbeat_at > current_time - PRESENCE_TIMEOUT)
    return bool(await db_session.scalar(select(has_heartbeat)))
