"""The demo practice's clients."""

from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from app.clients.models import Client
from app.core.text import fold_text
from dev.demo.practice import DemoPractice

CLIENT_NAMES = """
    Aisha Khan, Ana Silva, Ben Carter, Cara Diaz, Chris Nagy, Dana Whitfield, Elena Ruiz, Eli Novak, Farah Haddad,
    Gabe Lindqvist, Grace Wu, Hannah Lee, Ivy Thompson, Jon Abbott, Jordan Park, José Muñoz, Kate Brennan, Leo Martin,
    Lucy Adeyemi, Marcus Bell, Mei Tanaka, Nora Quinn, Omar Farouk, Owen Gallagher, Paula Costa, Raj Patel,
    Renée Dubois, Sam Reed, Sofia Petrova, Theo Brandt, Tom Becker, Uma Nair, Victor Alves, Will Foster, Yara Mansour,
    Zoe Keller, Alan Pierce, Bianca Rossi, Colin Hayes, Dev Malhotra, Erin Walsh, Felix Wagner, Hugo Laurent,
    Imani Brooks, Jade Nguyen, Kofi Mensah, Lena Hoffman, Miles Turner
"""
MEDICAL_ALERTS = {
    "Elena Ruiz": "Nut oil allergy. Avoid deep work on the left knee.",
    "Marcus Bell": "Takes blood thinners. Light pressure on the calves.",
    "Mei Tanaka": "Pregnant, second trimester. Side-lying only.",
    "Owen Gallagher": "Right shoulder surgery last spring. No overhead stretches.",
}


async def create_clients(db_session: AsyncSession, practice: DemoPractice) -> list[Client]:
    clients = []
    for index, full_name in enumerate(name.strip() for name in CLIENT_NAMES.split(",")):
        first_name, last_name = full_name.split()
        clients.append(
            Client(
                business_id=practice.business.id,
                first_name=first_name,
                last_name=last_name,
                email=f"{fold_text(first_name)}@example.com",
                phone=f"+15035550{136 + index}",
                medical_alerts=MEDICAL_ALERTS.get(full_name, ""),
                sms_opt_in=index % 2 == 0,
                created_at=practice.current_time - timedelta(days=60 + 7 * index),
            )
        )
    db_session.add_all(clients)
    await db_session.flush()
    return clients
