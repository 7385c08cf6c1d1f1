"""The workspace is in Los Angeles, where March 2021 runs from 08:00 UTC to 07:00 UTC on 1 April."""

from datetime import datetime

import time_machine

from tests.invoices.support import create_issued_invoice, post_payment
from tests.sales.support import create_deal
from tests.support.api import read_json

MARCH = {"startDate": "2021-03-01", "endDate": "2021-03-31"}
LAST_MINUTE_OF_FEBRUARY = "2021-03-01T07:59Z"
FIRST_MINUTE_OF_MARCH = "2021-03-01T08:00Z"
LAST_MINUTE_OF_MARCH = "2021-04-01T06:59Z"
FIRST_MINUTE_OF_APRIL = "2021-04-01T07:00Z"


def travel_to(instant):
    return time_machine.travel(datetime.fromisoformat(instant))


async def get_dashboard(client, role, *, at=LAST_MINUTE_OF_MARCH):
    with travel_to(at):
        return read_json(await client.get(f"/dashboards/{role}", params=MARCH))


async def issue_dated_invoice(
    client, total, *, issue_date="2021-03-01", due_date="2021-03-15", **fields
):
    return await create_issued_invoice(
        client, total=total, issueDate=issue_date, dueDate=due_date, **fields
    )


async def record_payment(client, invoice, amount, paid_at=FIRST_MINUTE_OF_MARCH):
    return read_json(await post_payment(client, invoice, amount, paidAt=paid_at))


async def close_deal(client, stage, at=FIRST_MINUTE_OF_MARCH, **fields):
    with travel_to(at):
        return await create_deal(client, stage=stage, **fields)
