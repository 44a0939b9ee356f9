"""Saved routes."""

from collections.abc import Mapping
from dataclasses import asdict
from datetime import UTC, datetime
from http import HTTPStatus
from pathlib import PurePath
from typing import Any
from uuid import UUID, uuid4

import numpy as np
from sqlalchemy import select
from sqlalchemy.orm import undefer_group

from chainring.api.pagination import Cursor, Page, fetch_page
from chainring.database import db
from chainring.errors import ApiError, NotFoundError
from chainring.realtime import invalidate_after_commit
from chainring.rides.polylines import THUMBNAIL_SIZE_PX, encode_polylines
from chainring.routing import gpx, planning, region_service
from chainring.routing.geometry import Waypoint, calculate_distances, decode_line, interpolate_line
from chainring.routing.matching import match_route
from chainring.routing.models import DETAIL_GROUP, Route
from chainring.routing.regions.graph import MAX_ROUTE_DISTANCE_M
from chainring.users.locking import lock_user

MAX_NAME_LENGTH = 100


def list_routes(user_id: UUID, *, limit: int, cursor: Cursor | None = None) -> Page[Route]:
    statement = select(Route).filter_by(user_id=user_id)
    return fetch_page(statement, Route.created_at, Route.id, limit=limit, cursor=cursor)


def get_route(user_id: UUID, route_id: UUID) -> Route:
    route = _find_route(user_id, route_id)
    if route is None:
        raise NotFoundError("Route", route_id)
    return route


def save_draft(user_id: UUID, name: str, draft: planning.RouteDraft) -> Route:
    return save_route(user_id, uuid4(), {"name": name, **asdict(draft)})


def save_route(user_id: UUID, route_id: UUID, values: Mapping[str, Any]) -> Route:
    """Create or replace a route. Its distance and duration are derived, never taken as sent."""
    lock_user(user_id)
    line = decode_line(values["polyline"])
    distance_m = float(calculate_distances(line)[-1])
    elev_gain_m = values["elevation"] and values["elevation"]["gain_m"]
    duration_s = planning.get_pace(user_id).estimate_duration_s(distance_m, elev_gain_m)

    route = _find_route(user_id, route_id) or Route(id=route_id, user_id=user_id)
    for name in ("name", "polyline", "turns", "preference", "waypoints", "elevation"):
        setattr(route, name, values[name])
    route.distance_m, route.elev_gain_m, route.duration_s = distance_m, elev_gain_m, duration_s
    [route.thumbnail_polyline] = encode_polylines([line], THUMBNAIL_SIZE_PX)
    db.session.add(route)
    return _commit_change(route)


def rename_route(user_id: UUID, route_id: UUID, name: str) -> Route:
    lock_user(user_id)
    route = get_route(user_id, route_id)
    route.name = name
    return _commit_change(route)


def delete_route(user_id: UUID, route_id: UUID) -> None:
    lock_user(user_id)
    db.session.delete(get_route(user_id, route_id))
    invalidate_after_commit(user_id, ["routes"], route_id)
    db.session.commit()


def import_gpx(user_id: UUID, filename: str, data: bytes) -> Route:
    try:
        gpx_route = gpx.parse_gpx(data)
    except gpx.GpxError as error:
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_gpx", str(error)) from error
    distance_m = calculate_distances(gpx_route.line)[-1]
    if not planning.MIN_ROUTE_DISTANCE_M <= distance_m <= MAX_ROUTE_DISTANCE_M:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "route_too_long" if distance_m > MAX_ROUTE_DISTANCE_M else "route_too_short",
            f"A route must be {planning.MIN_ROUTE_DISTANCE_M} to {MAX_ROUTE_DISTANCE_M} m long, "
            f"got {distance_m:.0f}",
        )
    corners = [Waypoint(*gpx_route.line.min(axis=0)), Waypoint(*gpx_route.line.max(axis=0))]
    plan = match_route(region_service.find_regions(corners), gpx_route)
    name = gpx_route.name or PurePath(filename).stem.replace("\0", "").strip() or "Imported route"
    draft = planning.create_draft(plan, "road", planning.get_pace(user_id))
    return save_draft(user_id, name[:MAX_NAME_LENGTH], draft)


def export_gpx(route: Route) -> bytes:
    line = decode_line(route.polyline)
    profile_m = route.elevation["altitudes_m"] if route.elevation else [np.nan]
    altitudes_m = np.interp(
        calculate_distances(line), np.linspace(0, route.distance_m, len(profile_m)), profile_m
    )
    positions = interpolate_line(line, np.array([turn["distance_m"] for turn in route.turns]))
    cues = [
        gpx.Cue(lat, lon, turn["instruction"])
        for (lat, lon), turn in zip(positions.tolist(), route.turns, strict=True)
    ]
    return gpx.write_gpx(gpx.GpxRoute(route.name, line, altitudes_m), cues)


def _find_route(user_id: UUID, route_id: UUID) -> Route | None:
    """Return None for an unused id, and raise NotFoundError for another user's."""
    route = db.session.get(Route, route_id, options=[undefer_group(DETAIL_GROUP)])
    if route is not None and route.user_id != user_id:
        raise NotFoundError("Route", route_id)
    return route


def _commit_change(route: Route) -> Route:
    route.updated_at = datetime.now(UTC)
    invalidate_after_commit(route.user_id, ["routes"], route.id)
    db.session.commit()
    return route
