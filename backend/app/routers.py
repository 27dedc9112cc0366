"""Every router of the server, in the order in which paths are matched."""

import app.accounts.business_deletion_router
import app.accounts.device_router
import app.accounts.router
import app.appointments.router
import app.appointments.slot_router
import app.auth.link_page_router
import app.auth.router
import app.auth.session_router
import app.booking.manage_router
import app.booking.router
import app.booking_blocks.router
import app.businesses.booking_page_router
import app.businesses.image_router
import app.businesses.router
import app.calendar_feeds.router
import app.clients.router
import app.core.health_router
import app.directory.router
import app.intake_forms.page_router
import app.intake_forms.router
import app.members.router
import app.messaging.message_log_router
import app.messaging.reminder_settings_router
import app.notifications.router
import app.pages.booking_router
import app.pages.manage_router
import app.pages.static_router
import app.payments.account_router
import app.payments.checkout_router
import app.payments.receipt_router
import app.payments.router
import app.reassignment.router
import app.reports.router
import app.scheduling.availability_router
import app.scheduling.time_off_router
import app.series.router
import app.services.router
import app.soap_notes.router
import app.support.console_router
import app.support.console_session_router
import app.support.router
import app.sync.events_router
import app.sync.router
import app.waitlist.page_router
import app.waitlist.router

ROUTERS = (
    app.accounts.business_deletion_router.router,
    app.accounts.device_router.router,
    app.accounts.router.router,
    app.appointments.router.router,
    app.appointments.slot_router.router,
    app.auth.link_page_router.router,
    app.auth.router.router,
    app.auth.session_router.router,
    app.booking.manage_router.router,
    app.booking.router.router,
    app.booking_blocks.router.router,
    app.businesses.booking_page_router.router,
    app.businesses.image_router.router,
    app.businesses.router.router,
    app.calendar_feeds.router.router,
    app.clients.router.router,
    app.core.health_router.router,
    app.directory.router.router,
    app.intake_forms.page_router.router,
    app.intake_forms.router.router,
    app.members.router.router,
    app.messaging.message_log_router.router,
    app.messaging.reminder_settings_router.router,
    app.notifications.router.router,
    app.pages.booking_router.router,
    app.pages.manage_router.router,
    app.pages.static_router.router,
    app.payments.account_router.router,
    app.payments.checkout_router.router,
    app.payments.receipt_router.router,
    app.payments.router.router,
    app.reassignment.router.router,
    app.reports.router.router,
    app.scheduling.availability_router.router,
    app.scheduling.time_off_router.router,
    app.series.router.router,
    app.services.router.router,
    app.soap_notes.router.router,
    app.support.console_router.router,
    app.support.console_session_router.router,
    app.support.router.router,
    app.sync.events_router.router,
    app.sync.router.router,
    app.waitlist.page_router.router,
    app.waitlist.router.router,
)
