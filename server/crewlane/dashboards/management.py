from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.permissions import DashboardRole
from crewlane.dashboards import finance, operations, product, retention, sales
from crewlane.dashboards.schemas import ManagementDashboard
from crewlane.dashboards.scope import Scope


async def get_management_dashboard(session: AsyncSession, *, scope: Scope) -> ManagementDashboard:
    scope.require_any_role(DashboardRole.MANAGEMENT)
    return ManagementDashboard(
        **dict(await finance.get_finance_figures(session, scope=scope)),
        **dict(await sales.get_sales_figures(session, scope=scope)),
        **dict(await retention.get_retention_figures(session, scope=scope)),
        **dict(await product.get_product_figures(session, scope=scope)),
        **dict(await operations.get_operations_figures(session, scope=scope)),
    )
