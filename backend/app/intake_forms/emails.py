"""The emails that lead to the form. They hold no answers."""

from app.businesses.models import Business
from app.clients.models import Client
from app.messaging.email_content import EmailContent, EmailLink


def build_form_path(token: str) -> str:
    """token belongs to an IntakeLink, or is an appointment's manage token."""
    return f"/health-form/{token}"


def build_form_link(token: str) -> EmailLink:
    return EmailLink(label="Fill in your health form", path=build_form_path(token))


def build_request_email(business: Business, client: Client, token: str, lifetime_days: int) -> EmailContent:
    return EmailContent(
        subject=f"Your health form for {business.name}",
        heading=f"Before your visit, {client.first_name}",
        paragraphs=[
            "Please tell us a little about your health, so that your treatment is safe and suits you. "
            "It takes about three minutes."
        ],
        links=[build_form_link(token)],
        footnote=f"This link is for {client.first_name} only, and works for {lifetime_days} days.",
        sender_name=business.name,
    )
