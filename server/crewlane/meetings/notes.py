"""Merges the notes of two people who edited them at the same time."""

from collections import defaultdict
from dataclasses import dataclass
from difflib import SequenceMatcher

from crewlane.core.errors import InvalidInputError
from crewlane.meetings.schemas import MAX_NOTES_LENGTH


@dataclass(frozen=True)
class _LineChanges:
    deleted_indexes: set[int]
    # Keyed by the index of the base line that they precede.
    inserted_lines: defaultdict[int, list[str]]


def merge_notes(*, base_notes: str, stored_notes: str, edited_notes: str) -> str:
    """Apply both sides' changes to `base_notes`. A line that both rewrote is kept in both forms."""
    if stored_notes == base_notes:
        return edited_notes
    base_lines = base_notes.splitlines()
    stored = _compare_lines(base_lines, stored_notes.splitlines())
    edited = _compare_lines(base_lines, edited_notes.splitlines())
    deleted_indexes = stored.deleted_indexes | edited.deleted_indexes
    lines: list[str] = []
    for index in range(len(base_lines) + 1):
        stored_lines = stored.inserted_lines[index]
        lines += stored_lines
        lines += [line for line in edited.inserted_lines[index] if line not in stored_lines]
        if index < len(base_lines) and index not in deleted_indexes:
            lines.append(base_lines[index])
    notes = "\n".join(lines)
    if len(notes) > MAX_NOTES_LENGTH:
        raise InvalidInputError(
            f"merged length={len(notes)} exceeds MAX_NOTES_LENGTH={MAX_NOTES_LENGTH}",
            message="With what a colleague just added, the notes are too long. Shorten yours.",
            field="notes",
        )
    return notes


def _compare_lines(base_lines: list[str], lines: list[str]) -> _LineChanges:
    changes = _LineChanges(deleted_indexes=set(), inserted_lines=defaultdict(list))
    matcher = SequenceMatcher(a=base_lines, b=lines)
    for operation, base_start, base_end, start, end in matcher.get_opcodes():
        if operation != "equal":
            changes.deleted_indexes.update(range(base_start, base_end))
            changes.inserted_lines[base_start] = lines[start:end]
    return changes
