"""Every router of the server."""

from app.appointments.router import router as appointments_router
from app.auth.router import router as auth_router
from app.booking.router import router as booking_router
from app.businesses.router import router as businesses_router
from app.clients.router import router as clients_router
from app.core.health_router import router as health_router
from app.members.router import router as members_router
from app.scheduling.availability_router import router as availability_router
from app.services.router import router as services_router

ROUTERS = (
    appointments_router,
    auth_router,
    availability_router,
    booking_router,
    businesses_router,
    clients_router,
    health_router,
    members_router,
    services_router,
)
