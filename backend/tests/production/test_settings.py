import pytest

from app.production import load_settings
from app.settings import Settings


@pytest.mark.parametrize("name", ["DATABASE_URL", "PUBLIC_URL", "SMTP_URL", "MAIL_FROM_ADDRESS", "SUPPORT_EMAIL"])
def test_missing_setting_stops_the_start_and_is_named(monkeypatch, name):
    monkeypatch.delenv(name, raising=False)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_settings(Settings)


@pytest.mark.parametrize("name", ["PAYMENT_GATEWAY", "PUBLIC_RATE_LIMIT", "SMTP_URL"])
def test_invalid_setting_stops_the_start_and_is_named(monkeypatch, name):
    monkeypatch.setenv(name, "invalid_value")

    with pytest.raises(SystemExit, match=f"{name}: (?!Field required)"):
        load_settings(Settings)
