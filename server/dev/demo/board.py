from dataclasses import dataclass
from datetime import timedelta
from itertools import product
from random import Random
from uuid import UUID, uuid4

from crewlane.core.clock import get_current_time, get_day_start, get_today
from crewlane.projects.cycles import create_cycle
from crewlane.projects.models import Cycle
from crewlane.projects.modules import create_module
from crewlane.projects.schemas import CycleCreate, ProjectCreate
from crewlane.projects.service import create_project
from crewlane.tickets.comments import create_comment
from crewlane.tickets.models import TicketPriority, TicketStatus
from crewlane.tickets.schemas import CommentCreate, TicketCreate
from crewlane.tickets.service import create_ticket
from dev.demo.company import DEMO_TIME_ZONE, DemoCompany

CYCLE_DAY_COUNT = 14
CURRENT_CYCLE_NUMBER = 14
CURRENT_CYCLE_AGE_DAYS = 9
MODULE_NAMES = ["Pairing", "Rooms", "Scenes", "Schedules"]
ASSIGNEES = ["priya", "jonas", "maya", "sam"]
DONE_COUNTS_BY_CYCLE = {10: 12, 11: 15, 12: 13, 13: 18, 14: 14}

TITLE_TEMPLATES = [
    "Speed up {}",
    "Translate {}",
    "Fix the crash in {}",
    "Add undo to {}",
    "Redesign {}",
    "Support large text in {}",
    "Make {} work offline",
    "Log errors in {}",
]
MODULES_BY_FEATURE = {
    "lamp discovery": "Pairing",
    "the QR scanner": "Pairing",
    "the room list": "Rooms",
    "the floor plan": "Rooms",
    "the scene editor": "Scenes",
    "the colour picker": "Scenes",
    "the wake-up timer": "Schedules",
    "holiday mode": "Schedules",
    "the weekly planner": "Schedules",
}

# Title, status, priority, points, assignee, module, days until due.
OPEN_TICKETS: list[tuple[str, str, str, int, str | None, str, int | None]] = [
    ("Share a scene with guests", "backlog", "low", 2, None, "Scenes", None),
    ("Energy use per room", "backlog", "none", 2, "sam", "Rooms", None),
    ("Retry pairing when Wi-Fi drops", "todo", "high", 5, "jonas", "Pairing", 2),
    ("Schedules fire an hour late", "todo", "urgent", 3, "priya", "Schedules", 0),
    ("Rename a room in place", "todo", "medium", 2, "sam", "Rooms", None),
    ("Warm dimming preset", "todo", "low", 2, "maya", "Scenes", None),
    ("Reorder favourite scenes", "todo", "low", 1, "jonas", "Scenes", None),
    ("Group lamps by room", "in_progress", "high", 5, "priya", "Rooms", 1),
    ("Show update progress per lamp", "in_progress", "medium", 3, "sam", "Pairing", None),
    ("Sunset offset for schedules", "in_progress", "low", 2, "maya", "Schedules", None),
    ("Pair by Bluetooth as a fallback", "review", "high", 3, "jonas", "Pairing", -1),
    ("Fade between scenes", "review", "medium", 2, "priya", "Scenes", None),
]
FEATURED_TITLE = "Retry pairing when Wi-Fi drops"
FEATURED_DESCRIPTION = (
    "Pairing stops if the signal dips during the handshake."
    " Retry up to three times, then show what went wrong and how to fix it."
)
FEATURED_COMMENTS = [
    ("priya", "Reproduced twice in the far corner of the showroom. Logs are in #product."),
    ("jonas", "The timeout is too short. I’ll take it."),
    ("sam", "I can retest tomorrow morning."),
]
WEBSITE_TICKETS = [
    ("Photograph the spring range", TicketStatus.TODO),
    ("Dealer map", TicketStatus.IN_PROGRESS),
    ("Publish the new price list", TicketStatus.DONE),
]


@dataclass(frozen=True)
class DemoProject:
    id: UUID
    cycles: dict[int, Cycle]
    module_ids: dict[str, UUID]


async def seed_board(company: DemoCompany) -> None:
    project = await _create_controller_project(company)
    await _create_done_tickets(company, project)
    ticket_ids = await _create_open_tickets(company, project)
    for index, (login, body) in enumerate(FEATURED_COMMENTS):
        commented_at = get_current_time() - timedelta(minutes=23 - 5 * index)
        async with company.act_as(login, at=commented_at) as (session, membership):
            await create_comment(
                session,
                membership=membership,
                ticket_id=ticket_ids[FEATURED_TITLE],
                request=CommentCreate(client_id=uuid4(), body=body),
            )
    await _create_website_project(company)


async def _create_controller_project(company: DemoCompany) -> DemoProject:
    current_start = get_today(DEMO_TIME_ZONE) - timedelta(days=CURRENT_CYCLE_AGE_DAYS)
    async with company.act_as("priya") as (session, membership):
        project = await create_project(
            session, membership=membership, request=ProjectCreate(name="Controller app", key="CTL")
        )
        cycles = {}
        for number in [*DONE_COUNTS_BY_CYCLE, CURRENT_CYCLE_NUMBER + 1]:
            start_date = current_start + timedelta(
                days=(number - CURRENT_CYCLE_NUMBER) * CYCLE_DAY_COUNT
            )
            request = CycleCreate(
                name=f"Cycle {number}",
                start_date=start_date,
                end_date=start_date + timedelta(days=CYCLE_DAY_COUNT - 1),
            )
            cycles[number] = await create_cycle(
                session, membership=membership, project_id=project.id, request=request
            )
        modules = [
            await create_module(session, membership=membership, project_id=project.id, name=name)
            for name in MODULE_NAMES
        ]
    return DemoProject(project.id, cycles, {module.name: module.id for module in modules})


async def _create_done_tickets(company: DemoCompany, project: DemoProject) -> None:
    random = Random(CURRENT_CYCLE_NUMBER)
    subjects = list(product(TITLE_TEMPLATES, MODULES_BY_FEATURE))
    random.shuffle(subjects)
    for number, done_count in DONE_COUNTS_BY_CYCLE.items():
        cycle = project.cycles[number]
        last_day_index = (
            CURRENT_CYCLE_AGE_DAYS if number == CURRENT_CYCLE_NUMBER else CYCLE_DAY_COUNT - 1
        )
        for _ in range(done_count):
            template, feature = subjects.pop()
            login = random.choice(ASSIGNEES)
            completed_on = cycle.start_date + timedelta(days=random.randint(1, last_day_index))
            request = TicketCreate(
                client_id=uuid4(),
                title=template.format(feature),
                status=TicketStatus.DONE,
                priority=random.choice(list(TicketPriority)[1:-1]),
                points=random.choice([2, 3, 3, 5]),
                assignee_id=company.user_ids[login],
                cycle_id=cycle.id,
                module_id=project.module_ids[MODULES_BY_FEATURE[feature]],
            )
            completed_at = get_day_start(completed_on, DEMO_TIME_ZONE)
            async with company.act_as(login, at=completed_at) as (session, membership):
                await create_ticket(
                    session, membership=membership, project_id=project.id, request=request
                )


async def _create_open_tickets(company: DemoCompany, project: DemoProject) -> dict[str, UUID]:
    today = get_today(DEMO_TIME_ZONE)
    created_at = get_current_time() - timedelta(days=3)
    ticket_ids = {}
    async with company.act_as("priya", at=created_at) as (session, membership):
        # A new ticket goes to the top of its column.
        for title, status, priority, points, login, module, due_days in reversed(OPEN_TICKETS):
            request = TicketCreate(
                client_id=uuid4(),
                title=title,
                description=FEATURED_DESCRIPTION if title == FEATURED_TITLE else "",
                status=TicketStatus(status),
                priority=TicketPriority(priority),
                points=points,
                assignee_id=company.user_ids[login] if login else None,
                cycle_id=project.cycles[CURRENT_CYCLE_NUMBER].id,
                module_id=project.module_ids[module],
                due_date=None if due_days is None else today + timedelta(days=due_days),
            )
            ticket = await create_ticket(
                session, membership=membership, project_id=project.id, request=request
            )
            ticket_ids[title] = ticket.id
    return ticket_ids


async def _create_website_project(company: DemoCompany) -> None:
    async with company.act_as("sam") as (session, membership):
        project = await create_project(
            session, membership=membership, request=ProjectCreate(name="Website", key="WEB")
        )
        for title, status in WEBSITE_TICKETS:
            request = TicketCreate(
                client_id=uuid4(),
                title=title,
                status=status,
                points=3,
                assignee_id=membership.user_id,
            )
            await create_ticket(
                session, membership=membership, project_id=project.id, request=request
            )
