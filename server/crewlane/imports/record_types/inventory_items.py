from collections.abc import Sequence
from typing import Annotated
from uuid import uuid4

from pydantic import AfterValidator
from sqlmodel import col, select

from crewlane.core.money import Money, TaxPercentage
from crewlane.core.permissions import Permission
from crewlane.customers.models import build_name_key
from crewlane.events.models import EventType
from crewlane.imports.cells import NUMBER_PARSERS, PERCENTAGE_PARSERS
from crewlane.imports.definitions import (
    ImportField,
    ListContext,
    RecordDefinition,
    RecordValues,
    select_fields,
)
from crewlane.imports.record_types.shared_fields import check_not_rounded
from crewlane.inventory.models import InventoryCategory, InventoryItem, MovementKind, StockMovement
from crewlane.inventory.schemas import CategoryName, ItemName, Sku, StockQuantity, Unit

FIELDS = [
    ImportField(
        "sku",
        "SKU",
        "code, item number, part number, article number, internal reference, default code,"
        " reference, artikelnummer, handle",
        Annotated[Sku, AfterValidator(check_not_rounded)],
    ),
    ImportField("name", "Name", "title, item, product, description, bezeichnung, nom", ItemName),
    ImportField(
        "category_name",
        "Category",
        "category name, categories, group, kategorie, type",
        CategoryName,
        default="General",
    ),
    ImportField(
        "quantity",
        "Quantity",
        "qty, quantity on hand, qty on hand, on hand, stock, stock on hand, stock quantity,"
        " inventory qty, inventory quantity, units in stock, menge, bestand",
        StockQuantity,
        default=0,
        parsers=NUMBER_PARSERS,
    ),
    ImportField(
        "reorder_level",
        "Reorder level",
        "reorder point, reorder at, min stock, minimum stock, min qty, low stock amount",
        StockQuantity,
        default=0,
        parsers=NUMBER_PARSERS,
    ),
    ImportField("unit", "Unit", "unit of measure, uom, einheit", Unit, default="pcs"),
    ImportField(
        "sale_price",
        "Price",
        "regular price, sale price, sales price, selling price, unit price, list price, preis",
        Money,
        default=None,
        parsers=NUMBER_PARSERS,
    ),
    ImportField(
        "tax_pct",
        "Tax %",
        "tax pct, tax rate, tax percentage, vat, vat rate",
        TaxPercentage,
        default=None,
        parsers=PERCENTAGE_PARSERS,
    ),
]


async def insert_items(context: ListContext, records: Sequence[RecordValues]) -> None:
    categories = await _get_or_create_categories(
        context, [record["category_name"] for record in records]
    )
    items = []
    for record in records:
        category = categories[build_name_key(record["category_name"])]
        items.append(
            {
                **record,
                "category_id": category["id"],
                "category_name": category["name"],
            }
        )
    await context.insert_rows(InventoryItem, items)
    await context.insert_rows(
        StockMovement,
        (
            {
                "item_id": item["id"],
                "kind": MovementKind.OPENING,
                "quantity_change": item["quantity"],
                "quantity_after": item["quantity"],
                "note": "Imported",
                "created_by": context.membership.user_id,
            }
            for item in items
            if item["quantity"] > 0
        ),
    )


async def _get_or_create_categories(
    context: ListContext, names: Sequence[str]
) -> dict[str, RecordValues]:
    statement = select(InventoryCategory.id, InventoryCategory.name).where(
        InventoryCategory.workspace_id == context.workspace_id
    )
    categories: dict[str, RecordValues] = {
        build_name_key(name): {"id": category_id, "name": name}
        for category_id, name in await context.session.exec(statement)
    }
    new_categories: dict[str, RecordValues] = {
        key: {"id": uuid4(), "name": name}
        for name in reversed(names)
        if (key := build_name_key(name)) not in categories
    }
    await context.insert_rows(InventoryCategory, new_categories.values())
    return categories | new_categories


DEFINITION = RecordDefinition(
    table=InventoryItem,
    fields=FIELDS,
    header_prefixes=["item", "product", "variant"],
    key_names=["sku"],
    is_key_unique=True,
    lookup_column=col(InventoryItem.sku),
    event_types=[EventType.INVENTORY_CHANGED],
    select_records=lambda context: select_fields(InventoryItem, FIELDS, context).order_by(
        InventoryItem.sku
    ),
    insert_records=insert_items,
    write_permission=Permission.WRITE_INVENTORY,
    export_condition=~col(InventoryItem.is_archived),
)
