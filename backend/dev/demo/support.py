"""The demo support agent's test login, and the owner's conversation with them."""

from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from app.support.agents import create_support_agent
from app.support.member_chat import lock_member_conversation
from app.support.models import SupportMessage
from dev.demo.logins import DEMO_PASSWORD
from dev.demo.practice import DemoPractice

AGENT_EMAIL = "agent@example.com"
AGENT_NAME = "Robin Hale"
# agent_name, text
TRANSCRIPT = (
    (None, "Can I put our booking page on our own website?"),
    (AGENT_NAME, "Hi Maya! Yes. Open Practice, then Booking page, and copy the website link or the embed code."),
    (None, "Found it. Will those bookings show where they came from?"),
    (AGENT_NAME, "They will. Each appointment shows whether it came from your website, Facebook or your link."),
    (None, "Perfect, thank you!"),
)


async def create_support_conversation(db_session: AsyncSession, practice: DemoPractice) -> None:
    await create_support_agent(db_session, AGENT_EMAIL, AGENT_NAME, DEMO_PASSWORD)
    conversation = await lock_member_conversation(db_session, practice.members[0])
    db_session.add_all(
        SupportMessage(
            business_id=practice.business.id,
            conversation_id=conversation.id,
            agent_name=agent_name,
            text=text,
            created_at=practice.current_time - timedelta(days=1) + timedelta(minutes=2 * index),
        )
        for index, (agent_name, text) in enumerate(TRANSCRIPT)
    )
