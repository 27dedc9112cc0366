"""The three-way merge of a draft that two devices edited. It never discards either device's text."""

from typing import Any

from app.soap_notes.models import SECTION_NAMES, SoapNote
from app.soap_notes.schemas import SoapNoteContent

CONFLICT_SEPARATOR = "\n\n[Also written on another device]\n"


def merge_text(base_text: str, stored_text: str, edited_text: str) -> str:
    """Apply the edit from base_text to edited_text to stored_text, or append edited_text when the two conflict."""
    if stored_text == base_text:
        return edited_text
    # A device that has not yet received a merged text continues to edit only its own part of it.
    parts = stored_text.split(CONFLICT_SEPARATOR)
    if base_text in parts:
        parts[parts.index(base_text)] = edited_text
    elif edited_text.startswith(stored_text):
        return edited_text
    elif edited_text not in parts:
        parts.append(edited_text)
    return CONFLICT_SEPARATOR.join(filter(None, parts))


def merge_body_areas(base_areas: list[str], stored_areas: list[str], edited_areas: list[str]) -> list[str]:
    kept_areas = [area for area in stored_areas if area in edited_areas or area not in base_areas]
    added_areas = [area for area in edited_areas if area not in base_areas and area not in stored_areas]
    return kept_areas + added_areas


def merge_content(base_content: SoapNoteContent, note: SoapNote, edited_values: dict[str, Any]) -> dict[str, Any]:
    """Return the column values that apply the edit from base_content to edited_values to note."""
    changes = {name: value for name, value in edited_values.items() if value != getattr(base_content, name)}
    for name in changes.keys() & SECTION_NAMES:
        changes[name] = merge_text(getattr(base_content, name), getattr(note, name), changes[name])
    if "body_areas" in changes:
        changes["body_areas"] = merge_body_areas(base_content.body_areas, note.body_areas, changes["body_areas"])
    return changes
