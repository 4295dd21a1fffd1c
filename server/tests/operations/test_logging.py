from unittest.mock import patch

import pytest
from aiosmtplib import SMTPDataError
from sqlalchemy import text

from ridgecap.app import create_app
from ridgecap.mail.tasks import deliver_email
from ridgecap.request_id import REQUEST_ID_HEADER
from ridgecap.resources import AppResources
from tests.mail.support import find_outbox_email, pop_code
from tests.operations.support import open_client
from tests.support.factory import generate_email

PASSWORD = "correct-horse-battery"


@pytest.fixture
async def failing_client(settings):
    """A client of an API with one more route, whose statement fails with an error that quotes `value`."""
    app = create_app(settings)

    @app.get("/failure")
    async def run_failing_statement(resources: AppResources, value: str):
        async with resources.create_read_session() as session:
            await session.execute(text("SELECT CAST(:value AS integer)"), {"value": value})

    async with open_client(app) as client:
        yield client


async def test_request_is_logged_with_its_id_and_route(log_output, sales_client, lead):
    response = await sales_client.get(f"/leads/{lead.id}")

    entry = log_output.find_entry("request_finished")
    assert entry["request_id"] == response.headers[REQUEST_ID_HEADER]
    assert (entry["method"], entry["route"], entry["status_code"]) == ("GET", "/leads/{lead_id}", 200)


@pytest.mark.parametrize("url", ["/leads?search=private-value", "/private-value"])
async def test_url_is_not_logged(log_output, sales_client, url):
    await sales_client.get(url)

    assert log_output.find_entry("request_finished")
    assert "private-value" not in log_output.getvalue()


async def test_registration_logs_no_password_code_or_token(log_output, resources, anonymous_client):
    email = generate_email()
    await anonymous_client.post("/auth/register/code", json={"email": email})
    code = await pop_code(resources, email)

    registration = {"email": email, "code": code, "name": "Test Admin", "password": PASSWORD}
    session = (await anonymous_client.post("/auth/register", json=registration)).json()
    await anonymous_client.get("/auth/me", headers={"Authorization": f"Bearer {session['accessToken']}"})
    await anonymous_client.post("/auth/refresh", json={"refreshToken": session["refreshToken"]})

    secrets = [PASSWORD, code, session["accessToken"], session["refreshToken"]]
    assert log_output.getvalue().count("request_finished") == 4
    assert [secret for secret in secrets if secret in log_output.getvalue()] == []


async def test_smtp_refusal_is_logged_without_the_reply(log_output, resources, anonymous_client):
    email = generate_email()
    await anonymous_client.post("/auth/register/code", json={"email": email})
    refusal = SMTPDataError(554, "message blocked for containing private-value")

    with patch("ridgecap.mail.tasks.send_email", side_effect=refusal):
        await deliver_email(resources, (await find_outbox_email(resources, email)).id)

    assert log_output.find_entry("email_delivery_failed")["reason"] == "SMTPDataError"
    assert "private-value" not in log_output.getvalue()


async def test_validation_error_does_not_echo_the_password(anonymous_client):
    response = await anonymous_client.post("/auth/login", json={"password": PASSWORD})

    assert (response.status_code, PASSWORD in response.text) == (422, False)


async def test_unexpected_error_answers_json_with_the_request_id(failing_client):
    response = await failing_client.get("/failure?value=private-value")

    request_id = response.headers[REQUEST_ID_HEADER]
    assert response.status_code == 500
    assert response.json() == {
        "code": "server_error",
        "message": f"unexpected error in request_id={request_id}",
    }


async def test_unexpected_error_is_logged_with_its_stack_and_cause(log_output, failing_client):
    response = await failing_client.get("/failure?value=private-value")

    entry = log_output.find_entry("request_failed")
    assert entry["request_id"] == response.headers[REQUEST_ID_HEADER]
    assert any(frame.endswith("in run_failing_statement") for frame in entry["exception"]["stack"])
    assert entry["exception"]["causes"][0]["type"] == "psycopg.errors.InvalidTextRepresentation"


async def test_failed_statement_is_logged_without_its_parameter(log_output, failing_client):
    await failing_client.get("/failure?value=private-value")

    assert log_output.find_entry("request_failed")
    assert "private-value" not in log_output.getvalue()
