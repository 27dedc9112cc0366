"""Integer arithmetic on amounts in a currency's minor unit."""

PARTS_PER_MILLION = 1_000_000


def apply_rate(amount_cents: int, rate_ppm: int) -> int:
    """Return rate_ppm parts per million of amount_cents, rounded half up."""
    return (amount_cents * rate_ppm + PARTS_PER_MILLION // 2) // PARTS_PER_MILLION
