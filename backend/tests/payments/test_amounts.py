import pytest
from hypothesis import given, strategies

from app.core.formatting import format_amount
from app.core.schemas import MAX_AMOUNT_CENTS
from app.payments.amounts import PARTS_PER_MILLION, apply_rate, calculate_included_tax, calculate_percentage
from app.payments.deposits import calculate_deposit_cents


@pytest.mark.parametrize(
    ("price_cents", "currency", "expected_text"),
    [(8000, "USD", "$16.00"), (8000, "JPY", "¥1,600"), (25_000, "KWD", "KWD 5.000")],
)
def test_default_deposit_is_20_percent_in_any_minor_unit(price_cents, currency, expected_text):
    deposit_text = format_amount(calculate_deposit_cents(price_cents, None), currency)

    assert deposit_text == expected_text


def test_deposit_is_capped_at_the_price():
    assert calculate_deposit_cents(8000, 9000) == 8000


def test_percentage_rounds_half_up():
    assert calculate_percentage(8030, 15) == 1205


@given(strategies.integers(0, MAX_AMOUNT_CENTS), strategies.integers(0, PARTS_PER_MILLION))
def test_tax_included_in_a_total_equals_the_tax_that_was_added(subtotal_cents, tax_rate_ppm):
    tax_cents = apply_rate(subtotal_cents, tax_rate_ppm)

    assert calculate_included_tax(subtotal_cents + tax_cents, tax_rate_ppm) == tax_cents
