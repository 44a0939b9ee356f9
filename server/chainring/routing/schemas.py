import re
from typing import Any

import numpy as np
from marshmallow import EXCLUDE, ValidationError, fields, post_load, validate, validates_schema

from chainring.api.pagination import PageSchema
from chainring.api.schema import (
    BoundedList,
    Choice,
    Instant,
    Schema,
    Text,
    create_file_field,
    require_range,
)
from chainring.routing.elevation import MAX_ALTITUDE_M, MAX_SAMPLE_COUNT, MIN_ALTITUDE_M
from chainring.routing.engine import MAX_WAYPOINT_COUNT
from chainring.routing.geometry import Waypoint, decode_line
from chainring.routing.regions.graph import MAX_ROUTE_DISTANCE_M
from chainring.routing.route_plan import Maneuver, Preference
from chainring.routing.service import MAX_NAME_LENGTH

MAX_POLYLINE_LENGTH = 500_000
MAX_TURN_COUNT = 5000
MAX_INSTRUCTION_LENGTH = 1000
MIN_LOOP_DISTANCE_M = 2000
MAX_LOOP_DISTANCE_M = 250_000
MIN_LOOP_DURATION_S = 15 * 60
MAX_LOOP_DURATION_S = 10 * 3600
# Two or more pairs of numbers, each up to five continuation characters and a final one.
POLYLINE = re.compile(r"(?:(?:[_-~]{0,5}[?-^]){2}){2,}")


def _validate_polyline(polyline: str) -> None:
    if len(polyline) > MAX_POLYLINE_LENGTH:
        raise ValidationError(f"must have at most {MAX_POLYLINE_LENGTH} characters")
    if not POLYLINE.fullmatch(polyline) or (np.abs(decode_line(polyline)) > (90, 180)).any():
        raise ValidationError("must encode two or more positions with five decimals")


class PositionSchema(Schema):
    lat = fields.Float(required=True, validate=require_range(-90, 90))
    lon = fields.Float(required=True, validate=require_range(-180, 180))


class WaypointSchema(PositionSchema):
    heading_deg = fields.Float(
        validate=require_range(0, 360), metadata={"description": "The direction of travel."}
    )

    @post_load
    def create_waypoint(self, values: dict[str, Any], **options: Any) -> Waypoint:
        return Waypoint(**values)


class RouteRequestSchema(Schema):
    waypoints = BoundedList(
        fields.Nested(WaypointSchema), max_length=MAX_WAYPOINT_COUNT, required=True
    )
    preference = Choice(Preference, load_default="road")

    @validates_schema
    def validate_waypoint_count(self, request: dict[str, Any], **options: Any) -> None:
        if len(request["waypoints"]) < 2:
            raise ValidationError("must have at least 2 items", "waypoints")


class LoopRequestSchema(Schema):
    start = fields.Nested(WaypointSchema, required=True)
    distance_m = fields.Float(validate=require_range(MIN_LOOP_DISTANCE_M, MAX_LOOP_DISTANCE_M))
    duration_s = fields.Float(validate=require_range(MIN_LOOP_DURATION_S, MAX_LOOP_DURATION_S))
    preference = Choice(Preference, load_default="road")
    seed = fields.Integer(load_default=0, metadata={"description": "Varies the loop."})

    @validates_schema
    def validate_target(self, request: dict[str, Any], **options: Any) -> None:
        if ("distance_m" in request) == ("duration_s" in request):
            raise ValidationError("exactly one of distanceM and durationS is required")


class TurnSchema(Schema):
    distance_m = fields.Float(
        required=True,
        validate=require_range(0, MAX_ROUTE_DISTANCE_M),
        metadata={"description": "From the start of the route."},
    )
    maneuver = Choice(Maneuver, required=True)
    instruction = Text(max_length=MAX_INSTRUCTION_LENGTH, required=True)
    street_name = Text(max_length=MAX_INSTRUCTION_LENGTH, allow_none=True, load_default=None)


class ElevationProfileSchema(Schema):
    altitudes_m = fields.List(
        fields.Float(validate=require_range(MIN_ALTITUDE_M, MAX_ALTITUDE_M)),
        required=True,
        validate=validate.Length(2, MAX_SAMPLE_COUNT),
        metadata={"description": "Evenly spaced from the start to the finish."},
    )
    gain_m = fields.Float(required=True, validate=require_range(0, MAX_ROUTE_DISTANCE_M))


class RouteDraftSchema(Schema):
    polyline = fields.String(required=True)
    turns = fields.List(fields.Nested(TurnSchema), required=True)
    distance_m = fields.Float(required=True)
    duration_s = fields.Integer(required=True)
    preference = Choice(Preference, required=True)
    waypoints = fields.List(fields.Nested(PositionSchema), required=True)
    elevation = fields.Nested(ElevationProfileSchema, required=True, allow_none=True)


class RouteRenameSchema(Schema):
    name = Text(max_length=MAX_NAME_LENGTH, required=True)


class RouteUploadSchema(RouteRenameSchema):
    class Meta:
        # A draft is sent back whole, with its derived fields.
        unknown = EXCLUDE

    polyline = fields.String(
        required=True, validate=_validate_polyline, metadata={"maxLength": MAX_POLYLINE_LENGTH}
    )
    turns = BoundedList(fields.Nested(TurnSchema), max_length=MAX_TURN_COUNT, required=True)
    preference = Choice(Preference, load_default="road")
    waypoints = BoundedList(
        fields.Nested(PositionSchema), max_length=MAX_WAYPOINT_COUNT, load_default=list
    )
    elevation = fields.Nested(ElevationProfileSchema, allow_none=True, load_default=None)


class RouteImportSchema(Schema):
    file = create_file_field()


class RouteSummarySchema(Schema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    updated_at = Instant(required=True)
    preference = Choice(Preference, required=True)
    distance_m = fields.Float(required=True)
    duration_s = fields.Integer(required=True)
    elev_gain_m = fields.Float(required=True, allow_none=True)
    thumbnail_polyline = fields.String(required=True)


class RouteSchema(RouteSummarySchema, RouteDraftSchema):
    pass


class RoutePageSchema(PageSchema):
    items = fields.List(fields.Nested(RouteSummarySchema), required=True)


class RegionSchema(Schema):
    id = fields.String(required=True)
    name = fields.String(required=True)
    version = fields.String(required=True)
    bounds = fields.List(
        fields.Float(), required=True, metadata={"description": "West, south, east, north."}
    )
    size_bytes = fields.Integer(required=True)
    has_elevation = fields.Boolean(required=True)
    is_bundled = fields.Boolean(
        required=True, metadata={"description": "The app contains this tile pack."}
    )


class RegionPageSchema(PageSchema):
    items = fields.List(fields.Nested(RegionSchema), required=True)
