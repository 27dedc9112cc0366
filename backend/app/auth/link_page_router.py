"""The pages behind emailed links. Mail scanners follow links, so the pages neither check nor consume a code."""

from typing import Annotated
from urllib.parse import urlencode

from fastapi import Query
from fastapi.responses import HTMLResponse
from pydantic import BaseModel, Field

from app.auth.code_emails import TEMPLATE_BY_PURPOSE
from app.auth.models import CodePurpose
from app.core.schemas import Email
from app.members.invites import INVITE_LINK_PATH
from app.pages.rendering import render_page
from app.pages.routing import create_page_router

SIGN_IN = TEMPLATE_BY_PURPOSE[CodePurpose.SIGN_IN]
PASSWORD_RESET = TEMPLATE_BY_PURPOSE[CodePurpose.PASSWORD_RESET]
EMAIL_VERIFICATION = TEMPLATE_BY_PURPOSE[CodePurpose.EMAIL_VERIFICATION]

router = create_page_router()


class CodeLink(BaseModel):
    code: str = Field(pattern=r"^[0-9]{6}$")
    email: Email


class InviteLink(BaseModel):
    code: str = Field(pattern=r"^[0-9A-Z]{4}(-[0-9A-Z]{4}){3}$")


def render_link_page(title: str, icon: str, link_path: str, link: CodeLink | InviteLink) -> HTMLResponse:
    app_path = f"{link_path.removeprefix('/')}?{urlencode(link.model_dump())}"
    return render_page("auth/link.html", {"title": title, "icon": icon, "code": link.code, "app_path": app_path})


@router.get(SIGN_IN.link_path)
async def show_sign_in_link(link: Annotated[CodeLink, Query()]) -> HTMLResponse:
    return render_link_page(SIGN_IN.title, "lock-outline", SIGN_IN.link_path, link)


@router.get(PASSWORD_RESET.link_path)
async def show_password_reset_link(link: Annotated[CodeLink, Query()]) -> HTMLResponse:
    return render_link_page(PASSWORD_RESET.title, "lock-outline", PASSWORD_RESET.link_path, link)


@router.get(EMAIL_VERIFICATION.link_path)
async def show_verification_link(link: Annotated[CodeLink, Query()]) -> HTMLResponse:
    return render_link_page(EMAIL_VERIFICATION.title, "email-outline", EMAIL_VERIFICATION.link_path, link)


@router.get(INVITE_LINK_PATH)
async def show_invite_link(link: Annotated[InviteLink, Query()]) -> HTMLResponse:
    return render_link_page("Join your practice", "account-multiple-outline", INVITE_LINK_PATH, link)
