from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from crewlane.core.schemas import Text
from crewlane.http.dependencies import CurrentMembership, RequestedPage, WorkspaceSession
from crewlane.inventory import categories, service, stock
from crewlane.inventory.schemas import (
    InventoryCategoryPage,
    InventoryCategoryRequest,
    InventoryCategoryResponse,
    InventoryItemCreate,
    InventoryItemFilter,
    InventoryItemPage,
    InventoryItemResponse,
    InventoryItemUpdate,
    StockCountCreate,
    StockMovementCreate,
    StockMovementPage,
    StockMovementResponse,
)

router = APIRouter(prefix="/inventory", tags=["inventory"])


@router.get("/categories")
async def list_inventory_categories(
    membership: CurrentMembership, session: WorkspaceSession, page: RequestedPage
) -> InventoryCategoryPage:
    return await categories.list_categories(session, membership=membership, page=page)


@router.post("/categories", status_code=201)
async def create_inventory_category(
    request: InventoryCategoryRequest, membership: CurrentMembership, session: WorkspaceSession
) -> InventoryCategoryResponse:
    return InventoryCategoryResponse.model_validate(
        await categories.create_category(session, membership=membership, name=request.name)
    )


@router.patch("/categories/{category_id}")
async def rename_inventory_category(
    category_id: UUID,
    request: InventoryCategoryRequest,
    membership: CurrentMembership,
    session: WorkspaceSession,
) -> InventoryCategoryResponse:
    return InventoryCategoryResponse.model_validate(
        await categories.rename_category(
            session, membership=membership, category_id=category_id, name=request.name
        )
    )


@router.delete("/categories/{category_id}", status_code=204)
async def delete_inventory_category(
    category_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> None:
    await categories.delete_category(session, membership=membership, category_id=category_id)


@router.get("/items")
async def list_inventory_items(
    membership: CurrentMembership,
    session: WorkspaceSession,
    page: RequestedPage,
    query: Annotated[Text, Query(max_length=100)] = "",
    category_id: Annotated[UUID | None, Query(alias="categoryId")] = None,
    is_low_stock: Annotated[bool, Query(alias="isLowStock")] = False,
    is_archived: Annotated[bool, Query(alias="isArchived")] = False,
) -> InventoryItemPage:
    item_filter = InventoryItemFilter(query, category_id, is_low_stock, is_archived)
    return await service.list_items(
        session, membership=membership, item_filter=item_filter, page=page
    )


@router.post("/items", status_code=201)
async def create_inventory_item(
    request: InventoryItemCreate, membership: CurrentMembership, session: WorkspaceSession
) -> InventoryItemResponse:
    return await service.create_item(session, membership=membership, request=request)


@router.get("/items/{item_id}")
async def get_inventory_item(
    item_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> InventoryItemResponse:
    return await service.get_item(session, membership=membership, item_id=item_id)


@router.patch("/items/{item_id}")
async def update_inventory_item(
    item_id: UUID,
    request: InventoryItemUpdate,
    membership: CurrentMembership,
    session: WorkspaceSession,
) -> InventoryItemResponse:
    return await service.update_item(
        session, membership=membership, item_id=item_id, request=request
    )


@router.get("/items/{item_id}/movements")
async def list_stock_movements(
    item_id: UUID, membership: CurrentMembership, session: WorkspaceSession, page: RequestedPage
) -> StockMovementPage:
    return StockMovementPage.model_validate(
        await stock.list_movements(session, membership=membership, item_id=item_id, page=page)
    )


@router.post("/items/{item_id}/movements", status_code=201)
async def create_stock_movement(
    item_id: UUID,
    request: StockMovementCreate,
    membership: CurrentMembership,
    session: WorkspaceSession,
) -> StockMovementResponse:
    return StockMovementResponse.model_validate(
        await stock.record_movement(
            session, membership=membership, item_id=item_id, request=request
        )
    )


@router.post("/items/{item_id}/counts", status_code=201)
async def create_stock_count(
    item_id: UUID,
    request: StockCountCreate,
    membership: CurrentMembership,
    session: WorkspaceSession,
) -> StockMovementResponse:
    return StockMovementResponse.model_validate(
        await stock.record_count(session, membership=membership, item_id=item_id, request=request)
    )
