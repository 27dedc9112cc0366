"""The demo clients' health forms. A few clients have none."""

from datetime import datetime, timedelta
from random import Random
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from app.clients.models import Client
from app.intake_forms.links import FormTarget
from app.intake_forms.schemas import IntakeAnswers
from app.intake_forms.submissions import store_form
from app.soap_notes.models import Pressure
from dev.demo.practice import DemoPractice

NAMES_WITHOUT_FORM = {"Ben Carter", "Hannah Lee", "Jordan Park", "Sam Reed"}
FOCUS_AREAS = (["Neck", "Shoulders"], ["Lower back", "Glutes"], ["Shoulders", "Upper back"], ["Legs", "Feet"])
SESSION_NOTES = ("", "To unwind and sleep better.", "Less stiffness from desk work.", "Recovery between long runs.")
EMERGENCY_NAMES = ("Alex (partner)", "Robin (sister)", "Morgan (friend)", "Jamie (husband)")
FLAGGED_ANSWERS: dict[str, dict[str, Any]] = {
    "Grace Wu": {"allergies": "Lavender oil", "conditions": ["Migraines"]},
    "Marcus Bell": {"conditions": ["Varicose veins"], "medications": "Apixaban"},
    "Raj Patel": {"conditions": ["High blood pressure", "Diabetes"], "medications": "Lisinopril, metformin"},
}
UPDATED_ANSWERS = {"Grace Wu": {"conditions": ["Migraines"], "medications": "Sumatriptan", "avoided_areas": ["Scalp"]}}


async def submit_form(
    db_session: AsyncSession, target: FormTarget, flagged_answers: dict[str, Any], submitted_at: datetime
) -> None:
    random = Random(target.client.full_name)
    answers = {
        "pregnancy": "no",
        "focus_areas": random.choice(FOCUS_AREAS),
        "pressure": random.choice(list(Pressure)),
        "session_notes": random.choice(SESSION_NOTES),
        "emergency_name": random.choice(EMERGENCY_NAMES),
        "emergency_phone": f"+19715550{random.randint(100, 199)}",
        "signature": target.client.full_name,
    }
    await store_form(db_session, target, IntakeAnswers.model_validate(answers | flagged_answers), submitted_at)


async def create_intake_forms(db_session: AsyncSession, practice: DemoPractice, clients: list[Client]) -> None:
    for client in clients:
        name, target = client.full_name, FormTarget(practice.business, client)
        if name not in NAMES_WITHOUT_FORM:
            await submit_form(db_session, target, FLAGGED_ANSWERS.get(name, {}), client.created_at)
        if name in UPDATED_ANSWERS:
            await submit_form(db_session, target, UPDATED_ANSWERS[name], practice.current_time - timedelta(days=9))
