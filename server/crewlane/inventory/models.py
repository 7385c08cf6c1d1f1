from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    Column,
    Computed,
    ForeignKeyConstraint,
    Index,
    String,
    UniqueConstraint,
)
from sqlmodel import Field, and_, col, text

from crewlane.core.models import (
    WorkspaceRecord,
    WorkspaceRow,
    create_enum_type,
    create_member_foreign_key,
    create_record_foreign_key,
)


class MovementKind(StrEnum):
    OPENING = "opening"
    RECEIVED = "received"
    REMOVED = "removed"
    COUNTED = "counted"
    DELIVERED = "delivered"


class InventoryCategory(WorkspaceRecord, table=True):
    __tablename__ = "inventory_categories"
    __table_args__ = (
        UniqueConstraint("workspace_id", "id", "name"),
        Index("uq_inventory_categories_name", "workspace_id", text("lower(name)"), unique=True),
    )

    name: str


# Stored, since normalising every row is most of the time of a search.
ITEM_SEARCH_TEXT = Column(
    "search_text",
    String,
    Computed("normalize_search_text(name || ' ' || sku)", persisted=True),
    nullable=False,
)


class InventoryItem(WorkspaceRecord, table=True):
    __tablename__ = "inventory_items"
    __table_args__ = (
        ITEM_SEARCH_TEXT,
        ForeignKeyConstraint(
            ["workspace_id", "category_id", "category_name"],
            [f"inventory_categories.{column}" for column in ("workspace_id", "id", "name")],
            onupdate="CASCADE",
        ),
        CheckConstraint("quantity >= 0", name="quantity"),
        Index("uq_inventory_items_sku", "workspace_id", text("lower(sku)"), unique=True),
        Index(
            "ix_inventory_items_list",
            "workspace_id",
            "is_archived",
            "category_name",
            "name",
            "id",
            postgresql_include=["search_text"],
        ),
        Index(
            "ix_inventory_items_low_stock",
            "workspace_id",
            "is_archived",
            "category_name",
            "name",
            "id",
            postgresql_where=text("quantity <= reorder_level"),
        ),
    )

    category_id: UUID
    # Lets one index serve the list's order. The foreign key keeps it current.
    category_name: str
    sku: str
    name: str
    quantity: int
    reorder_level: int
    unit: str
    sale_price: Decimal | None = Field(default=None, max_digits=14, decimal_places=2)
    tax_pct: Decimal | None = Field(default=None, max_digits=6, decimal_places=3)
    is_archived: bool = False

    @property
    def is_low_stock(self) -> bool:
        return not self.is_archived and self.quantity <= self.reorder_level


IS_LOW_STOCK = and_(
    ~col(InventoryItem.is_archived), col(InventoryItem.quantity) <= InventoryItem.reorder_level
)


class StockMovement(WorkspaceRecord, table=True):
    __tablename__ = "stock_movements"
    __table_args__ = (
        create_record_foreign_key("item_id", "inventory_items", on_delete="CASCADE"),
        create_member_foreign_key("created_by"),
        UniqueConstraint("workspace_id", "item_id", "client_id"),
        Index("ix_stock_movements_history", "workspace_id", "item_id", "created_at", "id"),
    )

    item_id: UUID
    client_id: UUID | None = None
    kind: MovementKind = Field(sa_type=create_enum_type(MovementKind))
    quantity_change: int
    quantity_after: int
    note: str = ""
    created_by: UUID


class StockCommitment(WorkspaceRow, table=True):
    """Stock that is promised and not yet delivered."""

    __tablename__ = "stock_commitments"
    __table_args__ = (
        create_record_foreign_key("item_id", "inventory_items", on_delete="CASCADE"),
        Index("ix_stock_commitments_item", "workspace_id", "item_id"),
    )

    # The quotation or invoice. It has no foreign key, since inventory does not depend on sales.
    source_id: UUID = Field(primary_key=True)
    item_id: UUID = Field(primary_key=True)
    quantity: int = Field(sa_type=BigInteger)
