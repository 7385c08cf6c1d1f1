from datetime import date, datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from crewlane.core.money import ZERO_AMOUNT, Money
from crewlane.core.pagination import Page
from crewlane.core.schemas import OMITTED, ApiModel, CalendarDate, RequiredText, Text
from crewlane.customers.schemas import CustomerChoice, CustomerChoiceUpdate
from crewlane.deals.models import DealStage

DealTitle = Annotated[RequiredText, Field(max_length=200)]


class DealCreate(CustomerChoice):
    # Becomes the id, so that a repeated request returns the first record.
    client_id: UUID | None = None
    title: DealTitle
    value: Money
    stage: DealStage = DealStage.PROSPECT
    # Defaults to the caller.
    owner_id: UUID | None = None
    expected_close_date: CalendarDate | None = None
    follow_up_date: CalendarDate | None = None
    channel_id: UUID | None = None


class DealUpdate(CustomerChoiceUpdate):
    title: DealTitle = OMITTED
    value: Money = OMITTED
    stage: DealStage = OMITTED
    loss_reason: Annotated[Text, Field(max_length=500)] = OMITTED
    owner_id: UUID = OMITTED
    expected_close_date: CalendarDate | None = OMITTED
    follow_up_date: CalendarDate | None = OMITTED
    channel_id: UUID | None = OMITTED


class LeadConversion(ApiModel):
    # Defaults to the customer's name.
    title: DealTitle | None = None
    value: Money = ZERO_AMOUNT


class DealResponse(ApiModel):
    id: UUID
    lead_id: UUID | None
    customer_id: UUID
    customer_name: str
    title: str
    value: Decimal
    stage: DealStage
    closed_at: datetime | None
    loss_reason: str
    owner_id: UUID
    expected_close_date: date | None
    follow_up_date: date | None
    channel_id: UUID | None
    created_at: datetime


class DealNoteCreate(ApiModel):
    client_id: UUID
    body: Annotated[RequiredText, Field(max_length=4000)]


class DealNoteResponse(ApiModel):
    id: UUID
    author_id: UUID
    body: str
    created_at: datetime


class DealNotePage(Page[DealNoteResponse]):
    pass
