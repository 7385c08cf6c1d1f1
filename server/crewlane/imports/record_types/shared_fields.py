import re
from collections import Counter
from functools import partial
from typing import Annotated

from pydantic import AfterValidator

from crewlane.core.permissions import Permission
from crewlane.core.schemas import Email
from crewlane.customers.schemas import PhoneNumber
from crewlane.imports.definitions import Choice, ImportField, ListContext
from crewlane.workspaces.access import list_active_memberships


def check_not_rounded(text: str) -> str:
    if re.fullmatch(r"\d([.,]\d+)?E\+\d+", text):
        raise ValueError("The spreadsheet cut digits off this. Format its column as text.")
    return text


def join_name(name: str, first_name: str, last_name: str) -> str:
    """A column "Name" holds the full name in some files, and one half of it in others."""
    words = f" {name} ".replace(",", "")
    parts = [
        "" if f" {first_name} " in words else first_name,
        name,
        "" if f" {last_name} " in words else last_name,
    ]
    return " ".join(filter(None, parts))


async def load_member_choices(
    context: ListContext, permission: Permission | None = None
) -> list[Choice]:
    members = await list_active_memberships(context.session, workspace_id=context.workspace_id)
    users = sorted(
        (
            member.user
            for member in members
            if permission is None or permission in member.permissions
        ),
        key=lambda user: user.display_name,
    )
    name_counts = Counter(user.display_name for user in users)
    return [
        Choice(
            user.id,
            user.display_name
            if name_counts[user.display_name] == 1
            else f"{user.display_name} ({user.email})",
            user.email or "",
        )
        for user in users
    ]


NAME_PARTS = [
    ImportField("first_name", "First name", "given name, forename, first, vorname, prénom"),
    ImportField("last_name", "Last name", "family name, surname, last, nachname"),
]
COMPANY_ALIASES = (
    "company, company name, organization, organisation, organization name, account name,"
    " business name, associated company, account, firma, société, empresa"
)
EMAIL_FIELD = ImportField(
    "email",
    "Email",
    "email address, primary email, work email, email work, email 1 value",
    Email,
    default=None,
)
PHONE_FIELD = ImportField(
    "phone",
    "Phone",
    "phone number, telephone, tel, telefon, work phone, phone work, business phone,"
    " phone 1 value, mobile, mobile phone, mobile phone number",
    Annotated[PhoneNumber, AfterValidator(check_not_rounded)],
    default="",
)
OWNER_FIELD = ImportField(
    "owner_id",
    "Owner",
    "owner name, owner email, assigned to, salesperson, sales rep",
    default=None,
    load_choices=partial(load_member_choices, permission=Permission.WRITE_SALES),
    fallback_label="You",
)
