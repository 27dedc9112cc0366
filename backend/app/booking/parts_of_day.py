from datetime import datetime
from enum import StrEnum, auto

AFTERNOON_START_HOUR = 12
EVENING_START_HOUR = 17


class PartOfDay(StrEnum):
    MORNING = auto()
    AFTERNOON = auto()
    EVENING = auto()


def get_part_of_day(local_time: datetime) -> PartOfDay:
    if local_time.hour < AFTERNOON_START_HOUR:
        return PartOfDay.MORNING
    return PartOfDay.AFTERNOON if local_time.hour < EVENING_START_HOUR else PartOfDay.EVENING
