"""Changes an appointment as its customer."""

from tests.support.times import build_instant


async def send_cancellation(http_client, appointment):
    return await http_client.post(f"/public/appointments/{appointment['manageToken']}/cancel")


async def send_reschedule(http_client, appointment, clock_time):
    path = f"/public/appointments/{appointment['manageToken']}/reschedule"
    return await http_client.post(path, json={"startsAt": build_instant(clock_time)})
