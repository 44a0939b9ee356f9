from marshmallow import fields

from chainring.api.schema import Choice, Schema
from chainring.users.background_jobs import JobState
from chainring.users.models import Units


class HiddenZoneSchema(Schema):
    east_m = fields.Float(required=True)
    north_m = fields.Float(required=True)
    radius_m = fields.Float(required=True)


class FlyoverRequestSchema(Schema):
    are_ends_hidden = fields.Boolean(load_default=True)
    units = Choice(Units, metadata={"description": "The default is the user's units."})


class FlyoverSchema(Schema):
    state = Choice(JobState, required=True)
    progress = fields.Float(required=True, metadata={"description": "From 0 to 1."})
    media_id = fields.UUID(required=True, allow_none=True)
    title = fields.String(required=True)
    units = Choice(Units, required=True)
    are_ends_hidden = fields.Boolean(required=True)
