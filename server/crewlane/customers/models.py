from sqlalchemy import UniqueConstraint

from crewlane.core.models import WorkspaceRecord


class Customer(WorkspaceRecord, table=True):
    __tablename__ = "customers"
    __table_args__ = (UniqueConstraint("workspace_id", "name_key"),)

    name: str
    # From `build_name_key`. Computed in Python, since lower() depends on the database's locale.
    name_key: str
    contact_name: str = ""
    email: str | None = None
    phone: str = ""
    address: str = ""
    tax_number: str = ""


def build_name_key(name: str) -> str:
    return " ".join(name.split()).casefold()
