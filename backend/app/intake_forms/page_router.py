"""The public health form. No page here reads a stored answer."""

from collections.abc import Mapping
from typing import Annotated, get_args

from fastapi import Depends, Request, Response
from fastapi.responses import RedirectResponse

from app.booking.catalog import get_previewed_business
from app.businesses.locking import lock_business
from app.businesses.models import Business
from app.core.dependencies import CurrentTime, DbSession
from app.core.errors import ValidationFailedError
from app.core.schemas import ShortText
from app.intake_forms.emails import build_form_path
from app.intake_forms.links import FormTarget, find_form_target
from app.intake_forms.models import Pregnancy
from app.intake_forms.questions import BodyArea, Condition, get_consent_text
from app.intake_forms.submissions import store_form
from app.intake_forms.validation import get_consent_hash, validate_submission
from app.pages.rendering import PageMessage, render_message_page, render_page
from app.pages.routing import FormValues, PageResponseError, create_page_router
from app.rate_limits.limiter import PUBLIC_RATE_LIMIT
from app.soap_notes.models import Pressure

LIST_FIELD_NAMES = ("conditions", "focusAreas", "avoidedAreas")
OPTIONS = {
    "conditions": get_args(Condition),
    "body_areas": get_args(BodyArea),
    "pregnancy": list(Pregnancy),
    "pressure": list(Pressure),
}
EXPIRED_MESSAGE = PageMessage(
    "timer-sand", "neutral", "This link no longer works", "Ask your practice to send you a new health form."
)

router = create_page_router()


async def get_form_target(token: ShortText, db_session: DbSession, current_time: CurrentTime) -> FormTarget:
    target = await find_form_target(db_session, token, current_time)
    if target is None:
        raise PageResponseError(render_message_page(EXPIRED_MESSAGE, 404))
    return target


async def read_posted_values(request: Request, form_values: FormValues) -> dict[str, object]:
    form = await request.form()
    return {**form_values, **{name: form.getlist(name) for name in LIST_FIELD_NAMES}}


Target = Annotated[FormTarget, Depends(get_form_target)]
PostedValues = Annotated[dict[str, object], Depends(read_posted_values)]


def render_form_page(
    business: Business, target: FormTarget | None, values: Mapping[str, object], errors: Mapping[str, str]
) -> Response:
    """Without target, the page is a preview that cannot be submitted."""
    variables = {
        "business": business,
        "is_preview": target is None,
        # Anyone can book in an existing client's name, so only a link from staff names the client.
        "first_name": target.client.first_name if target and not target.appointment else None,
        "options": OPTIONS,
        "consent_text": get_consent_text(business),
        "consent_hash": get_consent_hash(business),
        "values": values,
        "errors": errors,
    }
    status_code = ValidationFailedError.status_code if errors else 200
    return render_page("intake/form.html", variables, status_code, is_embeddable=True)


@router.get("/book/{slug}/health-form")
async def show_form_preview(slug: ShortText, token: ShortText, db_session: DbSession) -> Response:
    return render_form_page(await get_previewed_business(db_session, slug, token), target=None, values={}, errors={})


@router.get("/health-form/{token}")
async def show_form_page(target: Target) -> Response:
    return render_form_page(target.business, target, values={}, errors={})


@router.post("/health-form/{token}", dependencies=[PUBLIC_RATE_LIMIT])
async def submit_form_page(
    token: ShortText, target: Target, values: PostedValues, db_session: DbSession, current_time: CurrentTime
) -> Response:
    business = await lock_business(db_session, target.business.id)
    await db_session.refresh(target.client)
    try:
        answers = validate_submission(business, values)
    except ValidationFailedError as error:
        return render_form_page(business, target, values, error.field_errors)
    await store_form(db_session, target, answers, current_time)
    return RedirectResponse(f"{build_form_path(token)}/sent", 303)


@router.get("/health-form/{token}/sent")
async def show_sent_page(target: Target) -> Response:
    text = f"{target.business.name} has your answers. To keep them private, this link won’t show them again."
    link = ("Back to your appointment", target.appointment.manage_path) if target.appointment else None
    return render_message_page(PageMessage("check", "success", "Your health form is sent", text, link))
