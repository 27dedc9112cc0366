"""Integer arithmetic on amounts in a currency's minor unit."""

PARTS_PER_MILLION = 1_000_000


def divide_half_up(dividend: int, divisor: int) -> int:
    return (2 * dividend + divisor) // (2 * divisor)


def apply_rate(amount_cents: int, rate_ppm: int) -> int:
    """Return rate_ppm parts per million of amount_cents, rounded half up."""
    return divide_half_up(amount_cents * rate_ppm, PARTS_PER_MILLION)


def calculate_percentage(amount_cents: int, percent: int) -> int:
    return divide_half_up(amount_cents * percent, 100)


def calculate_ratio_percent(numerator: int, denominator: int) -> int | None:
    """Return numerator as a whole percentage of denominator, or None unless denominator is positive."""
    return divide_half_up(numerator * 100, denominator) if denominator > 0 else None


def calculate_included_tax(gross_cents: int, tax_rate_ppm: int) -> int:
    """Return the tax within gross_cents. For a subtotal plus its tax, that is exactly apply_rate of the subtotal."""
    return divide_half_up(gross_cents * tax_rate_ppm, PARTS_PER_MILLION + tax_rate_ppm)
