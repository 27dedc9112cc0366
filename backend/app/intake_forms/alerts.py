"""Decides which answers are flagged, and combines those of all forms into Client.reported_alerts."""

from collections.abc import Sequence
from datetime import date
from textwrap import shorten
from zoneinfo import ZoneInfo

from app.core.text import fold_text
from app.core.time_zones import get_local_date
from app.intake_forms.models import IntakeForm, Pregnancy

NEGATIVE_ANSWERS = {"", "no", "nope", "none", "none known", "nothing", "nil", "na", "n/a", "nka"}
MAX_ALERT_LENGTH = 240


def format_abbreviated_date(local_date: date) -> str:
    """Return local_date as "Jun 7, 2027"."""
    return f"{local_date:%b} {local_date.day}, {local_date.year}"


def format_answer_alert(label: str, answer: str) -> str | None:
    is_negative = fold_text(answer).strip(" .!-") in NEGATIVE_ANSWERS
    answer_lines = [line.strip(" .,") for line in answer.splitlines()]
    return None if is_negative else f"{label}: {', '.join(filter(None, answer_lines))}"


def format_pregnancy_alert(form: IntakeForm) -> str | None:
    if form.pregnancy == Pregnancy.NO:
        return None
    status_text = "Pregnant" if form.pregnancy == Pregnancy.YES else "Possibly pregnant"
    return f"{status_text}, due {format_abbreviated_date(form.due_date)}" if form.due_date else status_text


def list_alerts(form: IntakeForm) -> list[str]:
    alerts = [
        format_answer_alert("Allergies", form.allergies),
        format_pregnancy_alert(form),
        *form.conditions,
        format_answer_alert("Medication", form.medications),
        format_answer_alert("Health notes", form.health_notes),
        format_answer_alert("Avoid", ", ".join(form.avoided_areas).lower()),
    ]
    return list(filter(None, alerts))


def build_reported_alerts(forms: Sequence[IntakeForm], time_zone: ZoneInfo) -> str:
    """Return a line for each of forms (latest first) with the alerts that no later form repeats.

    Anyone who holds a link can submit a form, so a later form never removes an alert. Only shows_alerts does.
    """
    lines = []
    listed_alerts: set[str] = set()
    for form in forms:
        alerts = [alert for alert in list_alerts(form) if fold_text(alert) not in listed_alerts]
        if not alerts or not form.shows_alerts:
            continue
        listed_alerts.update(map(fold_text, alerts))
        text = ". ".join(shorten(alert, MAX_ALERT_LENGTH, placeholder="… (more in the form)") for alert in alerts)
        date_text = format_abbreviated_date(get_local_date(form.created_at, time_zone))
        lines.append(f"{text}." if form is forms[0] else f"Earlier form, {date_text} – {text}.")
    return "\n".join(lines)
