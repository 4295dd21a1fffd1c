"""The web pages that store listings and e-mails link to."""

from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from ridgecap.accounts.credentials import InvalidCredentialsError, authenticate_account
from ridgecap.accounts.deletion import delete_account
from ridgecap.accounts.schemas import AccountLogin
from ridgecap.attempts.limiter import Action, Limiter
from ridgecap.common.errors import ApiError
from ridgecap.pages.rendering import render_page
from ridgecap.resources import AppResources

router = APIRouter(include_in_schema=False)


@router.get("/privacy")
async def get_privacy_page(resources: AppResources) -> HTMLResponse:
    return render_page("privacy", resources.settings)


@router.get("/invite")
async def get_invite_page(resources: AppResources) -> HTMLResponse:
    """Open the app with the code in the URL's fragment, which a browser never sends to a server."""
    return render_page("invite", resources.settings)


@router.get("/account-deletion")
async def get_deletion_page(resources: AppResources) -> HTMLResponse:
    return render_page("account_deletion", resources.settings, email="", error_code=None)


@router.post("/account-deletion")
async def submit_deletion_form(
    resources: AppResources,
    limiter: Limiter,
    email: Annotated[str, Form()] = "",
    password: Annotated[str, Form()] = "",
) -> HTMLResponse:
    """Serve those who cannot use the app: they have removed it, or every company has deactivated them."""
    try:
        body = parse_credentials(email, password)
        async with limiter.limit_failures(Action.LOG_IN, body.email):
            account = await authenticate_account(resources, email=body.email, password=body.password)
        await delete_account(resources, account)
    except ApiError as error:
        response = render_page(
            "account_deletion",
            resources.settings,
            status_code=error.status_code,
            email=email,
            error_code=error.code,
        )
        response.headers.update(error.headers or {})
        return response
    return render_page("account_deleted", resources.settings)


def parse_credentials(email: str, password: str) -> AccountLogin:
    try:
        return AccountLogin(email=email, password=password)
    except ValidationError:
        raise InvalidCredentialsError from None
