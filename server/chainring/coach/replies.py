"""What a skill receives and returns."""

from collections.abc import Sequence
from dataclasses import dataclass, field, replace
from typing import Literal, TypedDict
from uuid import UUID

from chainring.coach.language.periods import Period
from chainring.coach.language.slots import Slots
from chainring.coach.language.text import SENTENCE_END
from chainring.plan.models import Proposal
from chainring.routing.geometry import Waypoint
from chainring.routing.planning import RouteDraft

LinkScreen = Literal["ride", "recovery", "fitness", "plan", "fuel", "devices"]


class Row(TypedDict):
    label: str
    text: str


class Link(TypedDict):
    screen: LinkScreen
    ride_id: str | None


@dataclass(frozen=True)
class Request:
    """`text` is normalised and corrected. `slots` include those carried over from earlier turns."""

    raw_text: str
    text: str
    slots: Slots
    ride_id: UUID | None = None
    position: Waypoint | None = None

    @property
    def period(self) -> Period | None:
        return self.slots.periods[0] if self.slots.periods else None


@dataclass(frozen=True)
class Reply:
    text: str
    # The answer to a following "why?" or "tell me more".
    reason: str | None = None
    # The answer to a following "is that good?".
    verdict: str | None = None
    quick_replies: Sequence[str] = ()
    rows: Sequence[Row] = ()
    link: Link | None = None
    proposal: Proposal | None = None
    route: RouteDraft | None = None
    # Values that the skill chose, such as the day of the session meant. Follow-ups start from them.
    chosen_slots: Slots = field(default_factory=Slots)
    # The slot that `text` asks for.
    asked_slot: str | None = None


def join_replies(first: Reply, last: Reply) -> Reply:
    """`last` keeps its card, quick replies and open question, but repeats no sentence."""
    sentences = [each for each in SENTENCE_END.split(last.text) if each not in first.text]
    return replace(
        last,
        text=f"{first.text}\n\n{' '.join(sentences)}".strip(),
        reason=" ".join(filter(None, (first.reason, last.reason))) or None,
        rows=[*first.rows, *last.rows],
        link=last.link or first.link,
    )


def create_row(label: str, text: str) -> Row:
    return {"label": label, "text": text}


def create_link(screen: LinkScreen, ride_id: UUID | None = None) -> Link:
    return {"screen": screen, "ride_id": str(ride_id) if ride_id else None}
