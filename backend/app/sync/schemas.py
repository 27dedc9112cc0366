from pydantic import Field

from app.core.resources import Resource
from app.core.schemas import ApiSchema, ShortText


class SocketCredentials(ApiSchema):
    token: ShortText


class ChangeEvent(ApiSchema):
    """An event without resources is a heartbeat."""

    resources: list[Resource]


class RevisionsResponse(ApiSchema):
    """A revision is an opaque value that changes when the records that it covers do."""

    client_partitions: dict[str, str] = Field(description="By the first digit of the clients' ids.")
    upcoming_clients: dict[str, str] = Field(description="By client id. Covers their appointments and SOAP notes.")
    intake_forms: dict[str, str] = Field(description="By the id of each upcoming client who has a form.")
