from app.core.errors import ApiError


class PaymentDeclinedError(ApiError):
    status_code = 402
    code = "payment_declined"


class GatewayUnavailableError(ApiError):
    status_code = 424
    code = "gateway_unavailable"
