"""The permission table. See docs/permissions.md."""

from collections.abc import Iterable
from enum import StrEnum


class DashboardRole(StrEnum):
    FINANCE = "finance"
    SALES = "sales"
    RETENTION = "retention"
    PRODUCT = "product"
    OPERATIONS = "operations"
    MANAGEMENT = "management"


class Permission(StrEnum):
    """An action that not every member may take."""

    ADMINISTER_WORKSPACE = "administer_workspace"
    WRITE_PROJECTS = "write_projects"
    READ_SALES = "read_sales"
    WRITE_SALES = "write_sales"
    READ_INVOICES = "read_invoices"
    WRITE_INVOICES = "write_invoices"
    WRITE_INVENTORY = "write_inventory"


PERMISSIONS_BY_ROLE: dict[DashboardRole, set[Permission]] = {
    DashboardRole.FINANCE: {
        Permission.READ_SALES,
        Permission.READ_INVOICES,
        Permission.WRITE_INVOICES,
    },
    DashboardRole.SALES: {
        Permission.READ_SALES,
        Permission.WRITE_SALES,
        Permission.READ_INVOICES,
        Permission.WRITE_INVOICES,
    },
    DashboardRole.RETENTION: {Permission.READ_SALES},
    DashboardRole.PRODUCT: {Permission.WRITE_PROJECTS},
    DashboardRole.OPERATIONS: {Permission.WRITE_INVENTORY},
    DashboardRole.MANAGEMENT: {Permission.READ_SALES, Permission.READ_INVOICES},
}


def get_permissions(*, is_admin: bool, roles: Iterable[DashboardRole]) -> set[Permission]:
    if is_admin:
        return set(Permission)
    return {permission for role in roles for permission in PERMISSIONS_BY_ROLE[role]}
