"""The form's options and consent text. A submission stores their wording, so later edits do not alter it."""

from typing import Literal

from app.businesses.models import Business

Condition = Literal[
    "High blood pressure",
    "Low blood pressure",
    "Heart condition",
    "Blood clots or stroke",
    "Varicose veins",
    "Easy bruising",
    "Diabetes",
    "Cancer",
    "Epilepsy",
    "Migraines",
    "Osteoporosis",
    "Arthritis",
    "Spine or disc problem",
    "Numbness or tingling",
    "Skin condition",
    "Recent injury or surgery",
]
BodyArea = Literal[
    "Scalp",
    "Face",
    "Neck",
    "Shoulders",
    "Upper back",
    "Lower back",
    "Arms",
    "Hands",
    "Abdomen",
    "Glutes",
    "Legs",
    "Feet",
]

DEFAULT_CONSENT_TEXT = (
    "I understand that massage and bodywork are for relaxation and the relief of muscle tension. They don’t replace "
    "medical care, and my therapist doesn’t diagnose or prescribe. I may feel sore for a day or two afterwards."
    "\n\n"
    "I have listed the health conditions I know of, and I’ll tell my therapist when anything changes."
    "\n\n"
    "I can ask to change the pressure, skip an area or stop at any time. Treatments are strictly non-sexual, and my "
    "therapist may end one at any time."
    "\n\n"
    "I consent to treatment, and to the practice keeping these answers in my client record."
)


def get_consent_text(business: Business) -> str:
    return business.consent_text.strip() or DEFAULT_CONSENT_TEXT
