"""Keeps a user's tiles equal to the sum of their rides, and reads views of them."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

import numpy as np
import shapely
from sqlalchemy import BigInteger, ColumnElement, any_, delete, func, insert, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from chainring.database import db
from chainring.rides.metrics import FloatArray
from chainring.rides.models import Ride
from chainring.training.heat_map import grid
from chainring.training.heat_map.lines import HeatBand, trace_bands
from chainring.training.heat_map.viewport import Bounds, create_viewport, find_main_area
from chainring.training.models import HeatMapPath, HeatMapTile

# The map opens where the rider rides now, not where they used to live.
MAIN_AREA_RIDE_COUNT = 100


@dataclass(frozen=True)
class HeatMapSummary:
    ride_count: int
    bounds: Bounds | None


def replace_ride_path(ride: Ride, segments: Sequence[FloatArray]) -> None:
    """The caller holds the user's lock, and commits."""
    path = grid.create_path(segments)
    stored_path = db.session.get(HeatMapPath, ride.id)
    if stored_path is not None and stored_path.wkb == path.wkb:
        return
    remove_ride_path(ride)
    if not path.is_empty:
        _add_cells(ride.user_id, grid.rasterize_path(path))
        db.session.add(
            HeatMapPath(
                ride_id=ride.id, user_id=ride.user_id, wkb=path.wkb, bounds=list(path.bounds)
            )
        )


def remove_ride_path(ride: Ride) -> None:
    """The caller holds the user's lock, and commits."""
    wkb = db.session.scalar(
        delete(HeatMapPath).filter_by(ride_id=ride.id).returning(HeatMapPath.wkb)
    )
    if wkb is not None:
        _add_cells(ride.user_id, grid.negate_cells(grid.rasterize_path(shapely.from_wkb(wkb))))


def get_summary(user_id: UUID) -> HeatMapSummary:
    ride_count = db.session.scalar(select(func.count()).where(HeatMapPath.user_id == user_id))
    path_bounds = db.session.scalars(
        select(HeatMapPath.bounds)
        .join(Ride)
        .where(Ride.user_id == user_id)
        .order_by(Ride.start.desc())
        .limit(MAIN_AREA_RIDE_COUNT)
    ).all()
    bounds = find_main_area(np.array(path_bounds)) if path_bounds else None
    return HeatMapSummary(ride_count or 0, bounds)


def list_bands(user_id: UUID, bounds: Bounds) -> list[HeatBand]:
    viewport = create_viewport(bounds)
    tiles = db.session.scalars(
        select(HeatMapTile.cells).where(_match_tiles(user_id, viewport.list_tile_ids()))
    )
    return trace_bands(viewport.select_cells(grid.decode_tiles(tiles)), viewport.level)


def _add_cells(user_id: UUID, cells: grid.IntArray) -> None:
    old_tiles = db.session.scalars(
        delete(HeatMapTile)
        .where(_match_tiles(user_id, np.unique(grid.get_tile_ids(cells)).tolist()))
        .returning(HeatMapTile.cells)
        .execution_options(synchronize_session=False)
    )
    new_cells = grid.sum_cells(np.concatenate((grid.decode_tiles(old_tiles), cells)))
    rows = [
        {"user_id": user_id, "tile_id": tile_id, "cells": tile}
        for tile_id, tile in grid.encode_tiles(new_cells).items()
    ]
    if rows:
        db.session.execute(insert(HeatMapTile), rows)


def _match_tiles(user_id: UUID, tile_ids: Collection[int]) -> ColumnElement[bool]:
    return (HeatMapTile.user_id == user_id) & (
        HeatMapTile.tile_id == any_(literal(tile_ids, ARRAY(BigInteger)))
    )
