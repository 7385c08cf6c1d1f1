from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

from crewlane.core.clock import get_current_time
from crewlane.inventory.categories import create_category
from crewlane.inventory.schemas import InventoryItemCreate, StockMovementCreate
from crewlane.inventory.service import create_item
from crewlane.inventory.stock import record_movement
from dev.demo.company import DemoCompany

# SKU, name, quantity, reorder level, sale price.
ITEMS_BY_CATEGORY: dict[str, list[tuple[str, str, int, int, str | None]]] = {
    "Fixtures": [
        ("FX-1042", "Arc pendant, brass", 64, 20, "185"),
        ("FX-2210", "Track spot, black", 12, 25, "96"),
        ("FX-3105", "Wall sconce, opal", 138, 30, "74"),
        ("FX-4120", "Linear bar, 120 cm", 47, 15, "132"),
    ],
    "Electronics": [
        ("EL-0040", "LED driver, 40 W", 0, 50, "28.50"),
        ("EL-0310", "Room controller", 5, 5, "240"),
        ("EL-0522", "Motion sensor", 210, 40, "39"),
    ],
    "Lamps": [
        ("LP-0927", "Filament bulb, E27", 860, 200, "8.90"),
        ("LP-1010", "Spot lamp, GU10", 1240, 300, "6.40"),
    ],
    "Mounting": [
        ("MT-0200", "Ceiling track, 2 m", 96, 30, "44"),
        ("MT-0315", "Suspension kit", 152, 40, "17.50"),
    ],
    "Packaging": [
        ("PK-0001", "Pendant box", 420, 100, None),
        ("PK-0014", "Moulded insert", 615, 150, None),
    ],
}
# Days ago, quantity change, note.
MOVEMENTS = [
    (21, 24, "Supplier delivery"),
    (9, -2, "Damaged in transit"),
    (1, -82, "Installed on site"),
]


async def seed_inventory(company: DemoCompany) -> None:
    now = get_current_time()
    net_change = sum(change for _days, change, _note in MOVEMENTS)
    item_ids = []
    async with company.act_as("tomas", at=now - timedelta(days=700)) as (session, membership):
        for category_name, rows in ITEMS_BY_CATEGORY.items():
            category = await create_category(session, membership=membership, name=category_name)
            for sku, name, quantity, reorder_level, price in rows:
                request = InventoryItemCreate(
                    category_id=category.id,
                    sku=sku,
                    name=name,
                    quantity=quantity - net_change,
                    reorder_level=reorder_level,
                    unit="pcs",
                    sale_price=Decimal(price) if price else None,
                    tax_pct=Decimal(11) if price else None,
                )
                item = await create_item(session, membership=membership, request=request)
                item_ids.append(item.id)
    for days_ago, change, note in MOVEMENTS:
        moved_at = now - timedelta(days=days_ago)
        async with company.act_as("tomas", at=moved_at) as (session, membership):
            for item_id in item_ids:
                movement = StockMovementCreate(client_id=uuid4(), quantity_change=change, note=note)
                await record_movement(
                    session, membership=membership, item_id=item_id, request=movement
                )
