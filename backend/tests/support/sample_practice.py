"""Two businesses with a member of each role, which are built once and shared by all tests of a module."""

from dataclasses import dataclass

import httpx
from fastapi import FastAPI

from app.support.agents import create_agent_session, create_support_agent
from app.support.console_sessions import COOKIE_NAME, derive_csrf_token
from app.support.models import SupportMessage
from tests.support.accounts import create_invite, join_practice, send_member_edit
from tests.support.actors import PASSWORD, read_json, sign_up_owner
from tests.support.database import read_all_rows, roll_back_changes
from tests.support.factories import create_client, publish_practice, set_work_hours
from tests.support.intake_forms import create_form
from tests.support.sample_records import (
    UNUSUAL_TEXT,
    create_account_records,
    create_business_records,
    create_member_records,
)
from tests.support.support_console import AGENT_EMAIL
from tests.support.times import INITIAL_TIME


@dataclass(frozen=True)
class SamplePractice:
    """actors, headers and values are keyed by the caller's name. values holds that member's placeholder values."""

    app: FastAPI
    http_client: httpx.AsyncClient
    actors: dict
    headers: dict
    values: dict
    initial_rows: set

    async def send_request(self, template, caller_name, placeholder_values):
        parts = template.build_parts(placeholder_values, self.headers[caller_name])
        return await template.send_parts(self.http_client, parts)

    async def send_and_roll_back(self, template, caller_name, placeholder_values):
        async with roll_back_changes(self.app):
            return await self.send_request(template, caller_name, placeholder_values)

    async def send_and_compare_rows(self, template, caller_name, placeholder_values):
        """Like send_and_roll_back, but also return the set of rows that the request wrote or deleted."""
        async with roll_back_changes(self.app) as context:
            response = await self.send_request(template, caller_name, placeholder_values)
            return response, await read_all_rows(context) ^ self.initial_rows


async def create_actors(http_client):
    owner = await publish_practice(await sign_up_owner(http_client, name=UNUSUAL_TEXT))
    actors = {
        "owner": owner,
        "full": await join_practice(owner, role="full"),
        "partial": await join_practice(owner, role="partial"),
        "deactivated": await join_practice(owner, role="full"),
        "other_owner": await publish_practice(await sign_up_owner(http_client, name="Birch Studio")),
    }
    await set_work_hours(actors["full"])
    await set_work_hours(actors["partial"])
    read_json(await send_member_edit(owner, actors["deactivated"].member, status="deactivated"))
    return actors


async def create_values(context, actors, owner_name, member_names, providers):
    owner = actors[owner_name]
    business_values = await create_business_records(context, owner, providers)
    values = {}
    for name in member_names:
        client = await create_client(actors[name], firstName=UNUSUAL_TEXT, medicalAlerts=UNUSUAL_TEXT)
        values[name] = await create_member_records(context, owner, actors[name], business_values, client["id"])
        values[name]["form_id"] = (await create_form(actors[name], client, allergies=UNUSUAL_TEXT))["id"]
    return values


async def create_console_values(context, support_message_id):
    async with context.session_factory.begin() as db_session:
        await create_support_agent(db_session, AGENT_EMAIL, "Robin Hale", PASSWORD)
        agent_token = await create_agent_session(db_session, AGENT_EMAIL, PASSWORD, INITIAL_TIME)
        conversation_id = (await db_session.get_one(SupportMessage, support_message_id)).conversation_id
    return {
        "agent_token": agent_token,
        "csrf_token": derive_csrf_token(agent_token),
        "conversation_id": conversation_id,
    }


async def create_sample_practice(app, http_client):
    context = app.state.context
    actors = await create_actors(http_client)
    providers = [actors["owner"], actors["full"], actors["partial"]]
    values = await create_values(context, actors, "owner", ["owner", "partial"], providers)
    for name, member_values in values.items():
        second_invite = await create_invite(actors["other_owner"], email=actors[name].member["email"])
        member_values["second_invite_token"] = second_invite["inviteToken"]
    values |= await create_values(context, actors, "other_owner", ["other_owner"], [actors["other_owner"]])
    await create_account_records(context, actors["full"])
    values["owner"] |= await create_console_values(context, values["owner"]["support_message_id"])

    headers = {name: {"Authorization": f"Bearer {actor.token}"} for name, actor in actors.items()}
    headers |= {"no_token": {}, "agent": {"Cookie": f"{COOKIE_NAME}={values['owner']['agent_token']}"}}
    return SamplePractice(app, http_client, actors, headers, values, await read_all_rows(context))
