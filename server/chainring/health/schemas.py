from chainring.api.schema import Choice, Schema
from chainring.health.service import Status


class HealthSchema(Schema):
    status = Choice(Status, required=True)
    database = Choice(Status, required=True)
    redis = Choice(Status, required=True)
