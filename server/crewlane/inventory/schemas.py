from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from crewlane.core.money import Money, TaxPercentage
from crewlane.core.pagination import Page
from crewlane.core.schemas import OMITTED, ApiModel, PatchRequest, RequiredText, Text
from crewlane.inventory.models import MovementKind

MAX_QUANTITY = 999_999_999

CategoryName = Annotated[RequiredText, Field(max_length=80)]
Sku = Annotated[RequiredText, Field(max_length=64)]
ItemName = Annotated[RequiredText, Field(max_length=200)]
Unit = Annotated[RequiredText, Field(max_length=20)]
StockQuantity = Annotated[int, Field(ge=0, le=MAX_QUANTITY)]
MovementNote = Annotated[Text, Field(max_length=200)]


class InventoryCategoryRequest(ApiModel):
    name: CategoryName


class InventoryCategoryResponse(ApiModel):
    id: UUID
    name: str


class InventoryCategoryTotals(InventoryCategoryResponse):
    item_count: int
    low_stock_count: int
    archived_count: int


class InventoryCategoryPage(Page[InventoryCategoryTotals]):
    pass


class InventoryItemCreate(ApiModel):
    category_id: UUID
    sku: Sku
    name: ItemName
    quantity: StockQuantity
    reorder_level: StockQuantity
    unit: Unit
    sale_price: Money | None = None
    tax_pct: TaxPercentage | None = None


class InventoryItemUpdate(PatchRequest):
    category_id: UUID = OMITTED
    sku: Sku = OMITTED
    name: ItemName = OMITTED
    reorder_level: StockQuantity = OMITTED
    unit: Unit = OMITTED
    sale_price: Money | None = OMITTED
    tax_pct: TaxPercentage | None = OMITTED
    is_archived: bool = OMITTED


class InventoryItemResponse(ApiModel):
    id: UUID
    category_id: UUID
    category_name: str
    sku: str
    name: str
    quantity: int
    committed_quantity: int
    available_quantity: int
    reorder_level: int
    unit: str
    sale_price: Decimal | None
    tax_pct: Decimal | None
    is_low_stock: bool
    is_archived: bool


class InventoryItemPage(Page[InventoryItemResponse]):
    pass


@dataclass(frozen=True)
class InventoryItemFilter:
    query: str
    category_id: UUID | None
    is_low_stock: bool
    is_archived: bool


class StockMovementCreate(ApiModel):
    client_id: UUID
    quantity_change: Annotated[int, Field(ge=-MAX_QUANTITY, le=MAX_QUANTITY)]
    note: MovementNote = ""

    @field_validator("quantity_change")
    @classmethod
    def check_not_zero(cls, value: int) -> int:
        if value == 0:
            raise ValueError("Enter 1 or more.")
        return value


class StockCountCreate(ApiModel):
    client_id: UUID
    quantity: StockQuantity
    note: MovementNote = ""


class StockMovementResponse(ApiModel):
    id: UUID
    item_id: UUID
    kind: MovementKind
    quantity_change: int
    quantity_after: int
    note: str
    created_by: UUID
    created_at: datetime


class StockMovementPage(Page[StockMovementResponse]):
    pass
