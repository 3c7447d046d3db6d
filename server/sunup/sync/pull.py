"""Reads one page of a user's change log as the JSON text of a `PullResponse`."""

import json
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    Integer,
    Row,
    Select,
    Text,
    bindparam,
    case,
    cast,
    select,
)
from sqlalchemy.orm import Session

from sunup.core.database import get_connection
from sunup.core.errors import UnauthorizedError
from sunup.core.schemas import format_instant
from sunup.focus.models import FocusSessionRow
from sunup.projects.models import ProjectRow
from sunup.sync import payloads
from sunup.sync.cursor import Cursor, format_cursor, parse_cursor
from sunup.sync.models import EntityType, SyncChangeRow, SyncCounterRow
from sunup.tags.models import TagRow
from sunup.tasks.models import TaskRow

MAX_PAGE_SIZE = 2000

# Version, entity type, entity id, and the entity's JSON, which is NULL if the user
# cannot read it.
Change = Row[int, EntityType, str, str | None]


def build_page_query() -> Select[int, EntityType, str, str | None]:
    """One statement reads one snapshot. A subquery per row keeps the cost linear."""
    page = (
        select(SyncChangeRow)
        .where(
            SyncChangeRow.user_id == payloads.USER_ID,
            SyncChangeRow.version > bindparam("version"),
        )
        .order_by(SyncChangeRow.version)
        # With a known limit and stale statistics, PostgreSQL sorts all the remaining
        # rows for every page. A subquery hides the limit, so it reads in index order.
        .limit(select(bindparam("limit", type_=Integer)).scalar_subquery())
        .subquery()
    )
    entity_id = page.c.entity_id
    entity_queries = {
        EntityType.TASK: payloads.select_tasks().where(TaskRow.id == entity_id),
        EntityType.PROJECT: payloads.select_projects().where(
            ProjectRow.id == entity_id
        ),
        EntityType.TAG: payloads.select_tags().where(TagRow.id == entity_id),
        EntityType.FOCUS_SESSION: payloads.select_focus_sessions().where(
            FocusSessionRow.id == entity_id
        ),
        EntityType.USER: payloads.select_user(),
    }
    payload = case(
        *(
            (
                page.c.entity_type == entity_type,
                payloads.build_json(query.correlate(page)),
            )
            for entity_type, query in entity_queries.items()
        )
    )
    return select(
        page.c.version, page.c.entity_type, cast(entity_id, Text), payload
    ).order_by(page.c.version)


SELECT_PAGE = build_page_query()
SELECT_COUNTER = select(SyncCounterRow.epoch, SyncCounterRow.version).where(
    SyncCounterRow.user_id == payloads.USER_ID
)


def read_changes(
    session: Session,
    user_id: UUID,
    since: str | None,
    inbox_domain: str,
    now: datetime,
    limit: int = MAX_PAGE_SIZE,
) -> str:
    connection = get_connection(session)
    counter = connection.execute(SELECT_COUNTER, {"user_id": user_id}).one_or_none()
    if counter is None:
        raise UnauthorizedError(f"user {user_id} has been deleted")
    latest = Cursor(counter.epoch, counter.version)
    cursor = parse_cursor(since, latest)

    changes: Sequence[Change] = []
    if cursor.version < latest.version:
        parameters = {
            "user_id": user_id,
            "version": cursor.version,
            "limit": limit,
            "inbox_domain": inbox_domain,
        }
        changes = connection.execute(SELECT_PAGE, parameters).all()
    if changes:
        cursor = Cursor(latest.epoch, changes[-1].version)
    has_more = len(changes) == limit and cursor.version < latest.version
    return serialize_page(changes, cursor, has_more, now)


def serialize_page(
    changes: Sequence[Change], cursor: Cursor, has_more: bool, now: datetime
) -> str:
    entities: dict[EntityType, list[str]] = {
        entity_type: [] for entity_type in EntityType
    }
    removed_entities = []
    for _, entity_type, entity_id, payload in changes:
        if payload is None:
            removed_entities.append({"type": entity_type, "id": entity_id})
        else:
            entities[entity_type].append(payload)

    json_by_key = {
        "cursor": json.dumps(format_cursor(cursor)),
        "hasMore": json.dumps(has_more),
        "serverTime": json.dumps(format_instant(now)),
        "user": next(iter(entities[EntityType.USER]), "null"),
        "tasks": join_json_array(entities[EntityType.TASK]),
        "projects": join_json_array(entities[EntityType.PROJECT]),
        "tags": join_json_array(entities[EntityType.TAG]),
        "focusSessions": join_json_array(entities[EntityType.FOCUS_SESSION]),
        "removedEntities": json.dumps(removed_entities),
    }
    members = ",".join(f'"{key}":{value}' for key, value in json_by_key.items())
    return f"{{{members}}}"


def join_json_array(json_values: list[str]) -> str:
    return f"[{','.join(json_values)}]"
