from datetime import date
from typing import Any

from flask import Response, jsonify

from chainring.api.blueprint import Blueprint
from chainring.api.pagination import Page
from chainring.rides.schemas import PeriodQuerySchema
from chainring.training import load, power_curve, records, schemas, totals
from chainring.training.heat_map import service as heat_map
from chainring.training.heat_map.viewport import Bounds
from chainring.users.current import get_current_user

blueprint = Blueprint("training", __name__)


@blueprint.get("/records")
@blueprint.response(200, schemas.RecordPageSchema)
def list_records() -> Page[records.Record]:
    """List the personal records, each with the second and third best."""
    return Page(records.list_records(get_current_user().id))


@blueprint.get("/power-curve")
@blueprint.response(200, schemas.PowerCurveSchema)
def get_power_curve() -> power_curve.PowerCurve:
    """Get the best power by duration, of all time and of the last 90 days."""
    return power_curve.get_power_curve(get_current_user())


@blueprint.get("/training-load")
@blueprint.arguments(schemas.TrainingLoadQuerySchema, location="query")
@blueprint.response(200, schemas.TrainingLoadSchema)
def get_training_load(query: dict[str, Any]) -> Response:
    """Get CTL, ATL and TSB for each day; by default from the first ride to today."""
    user = get_current_user()
    summary = schemas.TrainingLoadSchema().dump({"items": [], "status": load.get_load_status(user)})
    # marshmallow would take longer than the query for hundreds of items.
    return jsonify({**summary, "items": load.list_daily_loads(user, **query)})


@blueprint.get("/training-weeks")
@blueprint.arguments(PeriodQuerySchema, location="query")
@blueprint.response(200, schemas.TrainingWeekPageSchema)
def list_training_weeks(period: dict[str, date]) -> Response:
    """List the totals of each week from Monday; by default from the first ride to today."""
    weeks = totals.list_weeks(get_current_user(), **period)
    return jsonify({"items": list(map(schemas.dump_week, weeks)), "nextCursor": None})


@blueprint.get("/heat-map")
@blueprint.response(200, schemas.HeatMapSchema)
def get_heat_map() -> heat_map.HeatMapSummary:
    """Get the area in which the heat map opens."""
    return heat_map.get_summary(get_current_user().id)


@blueprint.get("/heat-map/lines")
@blueprint.arguments(schemas.ViewportQuerySchema, location="query")
@blueprint.response(200, schemas.HeatMapLinesSchema)
def get_heat_map_lines(bounds: Bounds) -> dict[str, Any]:
    """Get the lines in a view, faintest first. The view's size decides their detail."""
    return {"levels": heat_map.list_bands(get_current_user().id, bounds)}
