from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from crewlane.billing.schemas import PartyName
from crewlane.core.schemas import OMITTED, ApiModel, Email, PatchRequest, RequiredText, Text
from crewlane.customers.schemas import OptionalName, PhoneNumber
from crewlane.leads.models import LeadStage

LeadSource = Annotated[RequiredText, Field(max_length=80)]
LeadNotes = Annotated[Text, Field(max_length=4000)]


class LeadCreate(ApiModel):
    # Becomes the id, so that a repeated request returns the first record.
    client_id: UUID | None = None
    name: PartyName
    company: OptionalName = ""
    email: Email | None = None
    phone: PhoneNumber = ""
    source: LeadSource
    notes: LeadNotes = ""
    stage: LeadStage = LeadStage.NEW
    # Defaults to the caller.
    owner_id: UUID | None = None
    source_message_id: UUID | None = None


class LeadUpdate(PatchRequest):
    name: PartyName = OMITTED
    company: OptionalName = OMITTED
    email: Email | None = OMITTED
    phone: PhoneNumber = OMITTED
    source: LeadSource = OMITTED
    notes: LeadNotes = OMITTED
    stage: LeadStage = OMITTED
    owner_id: UUID = OMITTED


class LeadSummary(ApiModel):
    id: UUID
    name: str
    company: str
    email: str | None
    phone: str
    source: str
    stage: LeadStage
    owner_id: UUID
    created_at: datetime


class LeadResponse(LeadSummary):
    notes: str
    source_message_id: UUID | None
    source_channel_id: UUID | None
    converted_at: datetime | None
