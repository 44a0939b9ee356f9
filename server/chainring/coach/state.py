"""What the coach remembers between messages, and its stored form."""

import datetime as dt
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from marshmallow import EXCLUDE, Schema, fields, post_load

from chainring.coach.cautions import Cautions
from chainring.coach.language.periods import Period
from chainring.coach.language.slots import KEYWORDS, Slots
from chainring.routing.geometry import Waypoint


@dataclass(frozen=True)
class Context:
    """The last exchange, which a follow-up continues. It holds only on `date`."""

    date: dt.date | None = None
    intent: str | None = None
    slots: Slots = field(default_factory=Slots)
    asked_slot: str | None = None
    reason: str | None = None
    # The quick reply that "yes" stands for, or "not sure" if a slot was asked for.
    offer: str | None = None
    proposal_id: UUID | None = None
    position: Waypoint | None = None
    verdict: str | None = None


@dataclass(frozen=True)
class DialogueState:
    context: Context = field(default_factory=Context)
    cautions: Cautions = field(default_factory=dict)


class StoredSchema(Schema):
    """Ignores unknown and missing keys, so that a state from another release still loads."""

    class Meta:
        unknown = EXCLUDE


class PeriodSchema(StoredSchema):
    first_day = fields.Date()
    last_day = fields.Date()
    label = fields.String(allow_none=True)

    @post_load
    def create_period(self, values: dict[str, Any], **options: Any) -> Period:
        return Period(**values)


PLAIN_SLOT_NAMES = (
    "duration_s",
    "distance_m",
    "day_count",
    "weekly_hours",
    "weekdays",
    "variant",
    *KEYWORDS,
)
SlotsSchema = StoredSchema.from_dict(
    {
        "periods": fields.List(fields.Nested(PeriodSchema), allow_none=True),
        **{name: fields.Raw(allow_none=True) for name in PLAIN_SLOT_NAMES},
    }
)


class ContextSchema(StoredSchema):
    date = fields.Date(allow_none=True)
    intent = fields.String(allow_none=True)
    slots = fields.Nested(SlotsSchema, load_default=dict)
    asked_slot = fields.String(allow_none=True)
    reason = fields.String(allow_none=True)
    verdict = fields.String(allow_none=True)
    offer = fields.String(allow_none=True)
    proposal_id = fields.UUID(allow_none=True)
    position = fields.List(fields.Float(allow_none=True), allow_none=True, load_default=None)

    @post_load
    def create_context(self, values: dict[str, Any], **options: Any) -> Context:
        position = values["position"] and Waypoint(*values["position"])
        return Context(**{**values, "slots": Slots(**values["slots"]), "position": position})


class DialogueStateSchema(StoredSchema):
    context = fields.Nested(ContextSchema)
    cautions = fields.Dict(keys=fields.String(), values=fields.Date())

    @post_load
    def create_state(self, values: dict[str, Any], **options: Any) -> DialogueState:
        return DialogueState(**values)
