"""Distributes the names of changed resources to the WebSockets of this process."""

import asyncio
from collections.abc import Iterable, Iterator
from contextlib import contextmanager, suppress
from uuid import UUID

from app.core.resources import Resource


class Subscription:
    """Collects changes in a set, so a slow device takes constant memory."""

    def __init__(self) -> None:
        self.changed_resources: set[Resource] = set()
        self.change_event = asyncio.Event()

    def add_changes(self, resources: Iterable[Resource]) -> None:
        self.changed_resources.update(resources)
        self.change_event.set()

    async def take_changes(self, timeout_seconds: float) -> set[Resource]:
        """Return and clear the collected changes. The result is empty when none arrive within timeout_seconds."""
        with suppress(TimeoutError):
            async with asyncio.timeout(timeout_seconds):
                await self.change_event.wait()
        resources, self.changed_resources = self.changed_resources, set()
        self.change_event.clear()
        return resources


class ChangeBroker:
    def __init__(self) -> None:
        self.subscriptions_by_business_id: dict[UUID, set[Subscription]] = {}

    @contextmanager
    def open_subscription(self, business_id: UUID) -> Iterator[Subscription]:
        """A subscription starts with every resource changed, because earlier changes are not known."""
        subscription = Subscription()
        subscription.add_changes(Resource)
        subscriptions = self.subscriptions_by_business_id.setdefault(business_id, set())
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self.subscriptions_by_business_id[business_id]

    def publish_changes(self, business_id: UUID, resources: Iterable[Resource]) -> None:
        for subscription in self.subscriptions_by_business_id.get(business_id, ()):
            subscription.add_changes(resources)

    def publish_all_resources(self) -> None:
        for business_id in self.subscriptions_by_business_id:
            self.publish_changes(business_id, Resource)
