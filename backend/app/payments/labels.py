"""How documents name payment methods."""

from app.payments.models import PaymentMethod

METHOD_LABELS = {
    PaymentMethod.ONLINE_CARD: "Card (online)",
    PaymentMethod.IN_PERSON_CARD: "Card",
    PaymentMethod.READER: "Card (reader)",
    PaymentMethod.CASH: "Cash",
    PaymentMethod.EXTERNAL: "Other",
}
