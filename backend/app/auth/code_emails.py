"""The emails that carry a single-use code."""

from dataclasses import dataclass
from datetime import timedelta
from urllib.parse import urlencode

from babel.dates import format_timedelta

from app.auth.models import CodePurpose
from app.core.formatting import DISPLAY_LOCALE
from app.messaging.email_content import EmailContent, EmailLink


@dataclass(frozen=True)
class CodeTemplate:
    """link_path is the path of the emailed link's landing page, and of the app's screen."""

    title: str
    instruction: str
    link_label: str
    link_path: str
    lifetime: timedelta


TEMPLATE_BY_PURPOSE = {
    CodePurpose.SIGN_IN: CodeTemplate(
        title="Sign in to Effleur",
        instruction="Enter this code in Effleur to sign in.",
        link_label="Sign in",
        link_path="/sign-in-code",
        lifetime=timedelta(minutes=15),
    ),
    CodePurpose.PASSWORD_RESET: CodeTemplate(
        title="Reset your password",
        instruction="Enter this code in Effleur to choose a new password.",
        link_label="Choose a new password",
        link_path="/reset-password",
        lifetime=timedelta(minutes=15),
    ),
    CodePurpose.EMAIL_VERIFICATION: CodeTemplate(
        title="Verify your email",
        instruction="Enter this code on Effleur’s Practice tab, so you can always get back into your account.",
        link_label="Verify email",
        link_path="/verify-email",
        lifetime=timedelta(days=1),
    ),
}


def build_code_email(purpose: CodePurpose, email: str, code: str) -> EmailContent:
    template = TEMPLATE_BY_PURPOSE[purpose]
    query_string = urlencode({"code": code, "email": email})
    return EmailContent(
        subject=template.title,
        heading=template.title,
        paragraphs=[template.instruction],
        code=code,
        links=[EmailLink(label=template.link_label, path=f"{template.link_path}?{query_string}")],
        footnote=(
            f"The code works once, within {format_timedelta(template.lifetime, locale=DISPLAY_LOCALE)}. "
            "Never share it. If you didn’t ask for it, you can ignore this email."
        ),
    )
