from collections.abc import Sequence
from datetime import date
from functools import partial
from typing import Any

from sqlmodel import col, select
from sqlmodel.sql.expression import Select

from crewlane.core.schemas import CalendarDate
from crewlane.events.models import EventType
from crewlane.imports.cells import DATE_PARSERS, NUMBER_PARSERS
from crewlane.imports.definitions import (
    Choice,
    ImportField,
    ListContext,
    RecordDefinition,
    RecordValues,
    select_fields,
)
from crewlane.imports.record_types.shared_fields import load_member_choices
from crewlane.projects.access import get_writable_project
from crewlane.projects.models import Cycle, Module
from crewlane.tickets.models import Ticket, TicketPriority, TicketStatus
from crewlane.tickets.ordering import SORT_KEY_STEP, get_last_sort_key
from crewlane.tickets.progress import freeze_ended_cycles
from crewlane.tickets.schemas import TicketDescription, TicketPoints, TicketTitle

STATUSES = [
    Choice(TicketStatus.BACKLOG, "Backlog", "icebox, triage"),
    Choice(TicketStatus.TODO, "Todo", "open, new, not started, reopened, selected for development"),
    Choice(TicketStatus.IN_PROGRESS, "In progress", "doing, started, active"),
    Choice(TicketStatus.REVIEW, "Review", "in review, code review, testing, qa"),
    Choice(TicketStatus.DONE, "Done", "closed, resolved, complete, completed"),
]
PRIORITIES = [
    Choice(TicketPriority.NONE, "No priority", "none"),
    Choice(TicketPriority.LOW, "Low", "lowest, minor, trivial"),
    Choice(TicketPriority.MEDIUM, "Medium", "normal"),
    Choice(TicketPriority.HIGH, "High", "major"),
    Choice(TicketPriority.URGENT, "Urgent", "highest, critical, blocker"),
]


async def load_project_choices(
    context: ListContext, table: type[Cycle] | type[Module]
) -> list[Choice]:
    statement = (
        select(table.id, table.name)
        .where(table.workspace_id == context.workspace_id, table.project_id == context.project_id)
        .order_by(table.name)
    )
    return [Choice(choice_id, name) for choice_id, name in await context.session.exec(statement)]


FIELDS = [
    ImportField("title", "Title", "summary, subject, name, task, ticket, issue", TicketTitle),
    ImportField(
        "description", "Description", "body, details, notes", TicketDescription, default=""
    ),
    ImportField(
        "status",
        "Status",
        "state, stage, section column, list name",
        default=TicketStatus.BACKLOG,
        choices=STATUSES,
    ),
    ImportField(
        "priority", "Priority", "severity", default=TicketPriority.NONE, choices=PRIORITIES
    ),
    ImportField(
        "points",
        "Points",
        "story points, story point estimate, estimate, weight",
        TicketPoints,
        default=0,
        parsers=NUMBER_PARSERS,
    ),
    ImportField(
        "assignee_id",
        "Assignee",
        "assignee email, assigned to, owner",
        default=None,
        load_choices=load_member_choices,
        fallback_label="Unassigned",
    ),
    ImportField(
        "cycle_id",
        "Cycle",
        "cycle name, sprint, iteration",
        default=None,
        load_choices=partial(load_project_choices, table=Cycle),
        fallback_label="No cycle",
    ),
    ImportField(
        "module_id",
        "Module",
        "component, components",
        default=None,
        load_choices=partial(load_project_choices, table=Module),
        fallback_label="No module",
    ),
    ImportField(
        "due_date",
        "Due date",
        "due, due on, deadline",
        CalendarDate,
        default=None,
        parsers=DATE_PARSERS,
    ),
    ImportField(
        "completion_date",
        "Completed",
        "completed at, completion date, resolved, closed at, close date",
        CalendarDate,
        default=None,
        parsers=DATE_PARSERS,
    ),
]


def select_tickets(context: ListContext) -> Select[*tuple[Any, ...]]:
    statement = select_fields(
        Ticket, FIELDS, context, completion_date=context.build_local_date(Ticket.completed_at)
    )
    return statement.where(Ticket.project_id == context.project_id).order_by(col(Ticket.number))


async def insert_tickets(context: ListContext, records: Sequence[RecordValues]) -> None:
    """Number the tickets, and append them to their columns in the file's order."""
    assert context.project_id is not None
    session, membership = context.session, context.membership
    project = await get_writable_project(
        session, membership=membership, project_id=context.project_id
    )
    await freeze_ended_cycles(
        session, membership=membership, cycle_ids={record["cycle_id"] for record in records}
    )
    last_keys = {
        status: await get_last_sort_key(session, project=project, status=status)
        for status in TicketStatus
    }

    def build_row(position: int, completion_date: date | None, **record: Any) -> RecordValues:
        is_done = record["status"] == TicketStatus.DONE
        return {
            **record,
            "project_id": project.id,
            "number": project.last_ticket_number + position,
            "sort_key": last_keys[record["status"]] + position * SORT_KEY_STEP,
            "completed_at": context.get_past_instant(completion_date) if is_done else None,
            "created_by": membership.user_id,
        }

    await context.insert_rows(
        Ticket, (build_row(position, **record) for position, record in enumerate(records, start=1))
    )
    project.last_ticket_number += len(records)


DEFINITION = RecordDefinition(
    table=Ticket,
    fields=FIELDS,
    header_prefixes=["ticket", "issue", "task", "card", "customfield"],
    key_names=["title", "description"],
    is_key_unique=False,
    lookup_column=col(Ticket.title),
    event_types=[EventType.TICKET_CHANGED],
    select_records=select_tickets,
    insert_records=insert_tickets,
)
