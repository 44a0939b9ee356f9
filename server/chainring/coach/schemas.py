from marshmallow import fields

from chainring.api.pagination import PageSchema
from chainring.api.schema import Choice, Instant, Schema, Text
from chainring.coach.models import MessageKind, Role
from chainring.coach.replies import LinkScreen
from chainring.plan.schemas.proposals import ProposalSchema
from chainring.routing.schemas import PositionSchema, RouteDraftSchema

MAX_MESSAGE_LENGTH = 1000


class ChatRequestSchema(Schema):
    text = Text(max_length=MAX_MESSAGE_LENGTH, required=True)
    message_id = fields.UUID(data_key="id", metadata={"description": "Makes a retry safe"})
    ride_id = fields.UUID(metadata={"description": "The ride to debrief"})
    position = fields.Nested(PositionSchema, metadata={"description": "The start of a route"})


class ChatRowSchema(Schema):
    label = fields.String(required=True)
    text = fields.String(required=True)


class ChatLinkSchema(Schema):
    screen = Choice(LinkScreen, required=True)
    ride_id = fields.String(required=True, allow_none=True)


class ChatMessageSchema(Schema):
    id = fields.UUID(required=True)
    ts = Instant(required=True)
    role = Choice(Role, required=True)
    kind = Choice(MessageKind, required=True)
    text = fields.String(required=True)
    proposal = fields.Nested(ProposalSchema, required=True, allow_none=True)
    quick_replies = fields.List(fields.String(), required=True)
    rows = fields.List(fields.Nested(ChatRowSchema), required=True)
    link = fields.Nested(ChatLinkSchema, required=True, allow_none=True)
    route = fields.Nested(RouteDraftSchema, required=True, allow_none=True)


class ChatMessagePageSchema(PageSchema):
    items = fields.List(fields.Nested(ChatMessageSchema), required=True)
