from sqlalchemy import Select, select

from app.clients.models import Client
from app.clients.visibility import select_visible_clients
from app.intake_forms.models import IntakeForm
from app.members.models import Member


def select_visible_forms(current_member: Member) -> Select[IntakeForm]:
    """A member sees every form of the clients that they see."""
    client_ids = select_visible_clients(current_member).with_only_columns(Client.id)
    return select(IntakeForm).where(IntakeForm.client_id.in_(client_ids))
