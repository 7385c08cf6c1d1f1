"""Tokens that open one record to someone who has no account."""

import re
import secrets
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import SQLColumnExpression
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.core.errors import NotFoundError
from crewlane.core.models import WorkspaceRecord
from crewlane.rate_limits.service import AttemptLimit
from crewlane.runtime import Runtime
from crewlane.workspaces.models import Workspace

TOKEN_BYTES = 20
RENDERINGS_PER_LINK = AttemptLimit("rendering_per_link", 500, timedelta(hours=1))


class LinkNotFoundError(NotFoundError):
    message = "Check that you copied the whole link, or ask the sender for a new one."


@dataclass(frozen=True)
class PublicLink:
    session: AsyncSession
    workspace: Workspace
    record_id: UUID


def generate_link_token() -> str:
    # Hexadecimal, because messengers cut a trailing "-" or "_" off a link.
    return secrets.token_hex(TOKEN_BYTES)


@asynccontextmanager
async def open_public_link(
    runtime: Runtime,
    model: type[WorkspaceRecord],
    token_column: SQLColumnExpression[Any],
    *,
    token: str,
) -> AsyncIterator[PublicLink]:
    """Find the record that has `token`, and begin a transaction in its workspace."""
    if not re.fullmatch("[0-9a-f]+", token):
        raise LinkNotFoundError("token is not hexadecimal")
    statement = (
        select(Workspace, model.id)
        .join(model, col(model.workspace_id) == Workspace.id)
        .where(token_column == token, col(Workspace.deleted_at).is_(None))
    )
    async with runtime.begin_unscoped_transaction() as unscoped_session:
        row = (await unscoped_session.exec(statement)).first()
    if row is None:
        raise LinkNotFoundError(f"no {model.__name__} has the token")
    workspace, record_id = row
    async with runtime.begin_workspace_transaction(workspace.id) as session:
        yield PublicLink(session, workspace, record_id)
