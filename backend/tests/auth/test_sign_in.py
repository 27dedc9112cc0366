import pytest

from tests.support.actors import PASSWORD, build_sign_up_body, read_error, read_json, sign_up_owner


async def test_new_business_has_the_default_settings(http_client):
    expected_settings = {
        "slug": "alder-street-bodywork",
        "isPublished": False,
        "directoryListed": False,
        "leadTimeMin": 120,
        "windowDays": 60,
        "cancelCutoffHours": 24,
        "payAtBooking": "none",
    }

    owner = await sign_up_owner(http_client)

    assert owner.business.items() >= expected_settings.items()


async def test_businesses_with_one_name_get_different_slugs(http_client, owner):
    second_owner = await sign_up_owner(http_client, name=owner.business["name"])

    assert second_owner.business["slug"] != owner.business["slug"]


@pytest.mark.parametrize("field_name", ["timeZone", "currency", "countryCode"])
async def test_sign_up_refuses_an_unknown_regional_value(http_client, field_name):
    response = await http_client.post("/auth/signup", json=build_sign_up_body(**{field_name: "Nowhere"}))

    assert list(response.json()["fieldErrors"]) == [f"business.{field_name}"]


async def test_sign_in_ignores_the_case_of_the_email(http_client, owner):
    credentials = {"email": owner.member["email"].upper(), "password": PASSWORD}

    session = read_json(await http_client.post("/auth/login", json=credentials))

    assert session["member"]["id"] == owner.member["id"]


async def test_wrong_password_is_refused(http_client, owner):
    response = await http_client.post("/auth/login", json={"email": owner.member["email"], "password": "incorrect"})

    assert read_error(response) == (401, "invalid_credentials")


async def test_sign_out_invalidates_the_token(owner):
    await owner.post("/auth/logout")

    assert read_error(await owner.get("/auth/session")) == (401, "invalid_session")
