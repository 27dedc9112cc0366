from app.intake_forms.alerts import list_alerts
from app.intake_forms.models import IntakeForm
from app.intake_forms.schemas import IntakeFormResponse


def build_form_response(form: IntakeForm) -> IntakeFormResponse:
    column_values = {column.name: getattr(form, column.name) for column in IntakeForm.__table__.columns}
    derived_values = {"alerts": list_alerts(form), "is_from_appointment_link": form.appointment_id is not None}
    return IntakeFormResponse.model_validate(column_values | derived_values)
