"""Runs the periodic jobs. Any number of workers can run at once."""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress

import structlog

from app.auth.expiry import purge_expired_credentials
from app.core.context import ServerContext
from app.messaging.delivery import deliver_due_emails, deliver_due_pushes, deliver_due_sms
from app.payments.reconciliation import reconcile_payments
from app.rate_limits.purge import purge_rate_limit_counters
from app.sync.purge import purge_idempotency_records
from app.waitlist.offers import BUSINESS_OFFER_INTERVAL, send_waitlist_offers

Job = Callable[[ServerContext], Awaitable[None]]

INTERVAL_SECONDS_BY_JOB: dict[Job, float] = {
    deliver_due_pushes: 0.25,
    deliver_due_emails: 0.5,
    deliver_due_sms: 1,
    reconcile_payments: 3,
    purge_idempotency_records: 3600,
    purge_rate_limit_counters: 3600,
    purge_expired_credentials: 3600,
    send_waitlist_offers: BUSINESS_OFFER_INTERVAL.total_seconds(),
}

logger = structlog.get_logger()


async def repeat_job(job: Job, context: ServerContext, stop_event: asyncio.Event) -> None:
    while not stop_event.is_set():
        try:
            await job(context)
        except Exception:
            logger.exception("job_failed", job_name=job.__name__)
        with suppress(TimeoutError):
            await asyncio.wait_for(stop_event.wait(), INTERVAL_SECONDS_BY_JOB[job])


async def run_worker(context: ServerContext, stop_event: asyncio.Event) -> None:
    """Run every job at its interval. Once stop_event is set, return when the running jobs have finished."""
    await asyncio.gather(*(repeat_job(job, context, stop_event) for job in INTERVAL_SECONDS_BY_JOB))
