from datetime import datetime
from uuid import UUID

from crewlane.core.pagination import Page
from crewlane.core.schemas import OMITTED, ApiModel, PatchRequest


class HuddleJoinRequest(ApiModel):
    is_muted: bool = False


class HuddleParticipantUpdate(PatchRequest):
    is_muted: bool = OMITTED
    is_camera_on: bool = OMITTED


class HuddleParticipantResponse(ApiModel):
    id: UUID
    user_id: UUID
    is_muted: bool
    is_camera_on: bool


class HuddleResponse(ApiModel):
    id: UUID
    channel_id: UUID
    started_by: UUID
    started_at: datetime
    participants: list[HuddleParticipantResponse]


class HuddlePage(Page[HuddleResponse]):
    pass


class IceServer(ApiModel):
    urls: list[str]
    username: str | None = None
    credential: str | None = None


class HuddleJoinResponse(ApiModel):
    huddle: HuddleResponse
    participant_id: UUID
    ice_servers: list[IceServer]
