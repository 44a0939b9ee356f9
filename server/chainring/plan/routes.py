from typing import Any
from uuid import UUID

from chainring.api.blueprint import Blueprint
from chainring.api.pagination import Page
from chainring.plan import adaptation, calendar, proposals, reports, sessions
from chainring.plan.blocks import service as blocks
from chainring.plan.blocks.types import BlockRequest
from chainring.plan.changes import SessionSnapshot
from chainring.plan.library import LIBRARY
from chainring.plan.models import PlannedSession, Proposal
from chainring.plan.schemas.blocks import BlockPreviewSchema, BlockRequestSchema
from chainring.plan.schemas.proposals import (
    PlanReviewSchema,
    ProposalSchema,
    TimeOffResultSchema,
    TimeOffSchema,
)
from chainring.plan.schemas.reports import IntervalReportSchema
from chainring.plan.schemas.sessions import (
    CalendarSchema,
    LibrarySchema,
    PlannedSessionInputSchema,
    PlannedSessionPageSchema,
    PlannedSessionSchema,
    PlanPeriodSchema,
    RideUnlinkSchema,
)
from chainring.users.current import get_current_user

blueprint = Blueprint("plan", __name__)


@blueprint.get("/planned-sessions")
@blueprint.arguments(PlanPeriodSchema, location="query")
@blueprint.response(200, PlannedSessionPageSchema)
def list_sessions(period: dict[str, Any]) -> Page[PlannedSession]:
    """List a period's sessions in date order, in one page."""
    return Page(sessions.list_sessions(get_current_user().id, **period))


@blueprint.get("/planned-sessions/<uuid:id>")
@blueprint.response(200, PlannedSessionSchema)
def get_session(id: UUID) -> PlannedSession:
    """Get a session."""
    return sessions.get_session(get_current_user().id, id)


@blueprint.put("/planned-sessions/<uuid:id>")
@blueprint.arguments(PlannedSessionInputSchema)
@blueprint.response(200, PlannedSessionSchema)
def save_session(snapshot: SessionSnapshot, id: UUID) -> PlannedSession:
    """Create or replace a session. 409 `session_completed`."""
    return sessions.save_session(get_current_user().id, id, snapshot)


@blueprint.delete("/planned-sessions/<uuid:id>")
@blueprint.response(204)
def delete_session(id: UUID) -> None:
    """Delete a session. Its ride and interval report stay."""
    sessions.delete_session(get_current_user().id, id)


@blueprint.post("/planned-sessions/<uuid:id>/unlink-ride")
@blueprint.arguments(RideUnlinkSchema)
@blueprint.response(200, PlannedSessionSchema)
def unlink_ride(body: dict[str, UUID], id: UUID) -> PlannedSession:
    """Reopen a session that a ride completed. That ride never matches it again."""
    return sessions.unlink_ride(get_current_user().id, id, body["ride_id"])


@blueprint.get("/plan/calendar")
@blueprint.arguments(PlanPeriodSchema, location="query")
@blueprint.response(200, CalendarSchema)
def get_calendar(period: dict[str, Any]) -> calendar.Calendar:
    """Get the sessions, rides and totals of the weeks that contain a period."""
    return calendar.get_calendar(get_current_user().id, **period)


@blueprint.get("/workouts")
@blueprint.response(200, LibrarySchema)
def list_workouts() -> dict[str, Any]:
    """List the workout library, with the rider's level in each progression."""
    levels = reports.get_progression_levels(get_current_user().id)
    return {"items": LIBRARY.values(), "next_cursor": None, "levels": levels}


@blueprint.get("/rides/<uuid:id>/intervals")
@blueprint.response(200, IntervalReportSchema)
def get_interval_report(id: UUID) -> reports.RideReport:
    """Get a ride's reps, the advice that follows from them, and the session that it completed."""
    return reports.get_ride_report(get_current_user().id, id)


@blueprint.post("/plan/blocks/preview")
@blueprint.arguments(BlockRequestSchema)
@blueprint.response(200, BlockPreviewSchema)
def preview_block(request: BlockRequest) -> blocks.BlockPreview:
    """Build a training block without saving it."""
    return blocks.preview_block(get_current_user(), request)


@blueprint.post("/plan/blocks")
@blueprint.arguments(BlockRequestSchema)
@blueprint.response(200, BlockPreviewSchema)
def save_block(request: BlockRequest) -> blocks.BlockPreview:
    """Build a training block, which replaces the sessions still planned in its period."""
    return blocks.save_block(get_current_user(), request)


@blueprint.post("/plan/review")
@blueprint.response(200, PlanReviewSchema)
def review_plan() -> adaptation.PlanReview:
    """Check the plan against the rider's state, and list the pending proposals."""
    return adaptation.review_plan(get_current_user().id)


@blueprint.post("/plan/time-off")
@blueprint.arguments(TimeOffSchema)
@blueprint.response(200, TimeOffResultSchema)
def propose_time_off(time_off: dict[str, Any]) -> dict[str, Proposal | None]:
    """Propose changes for an illness or time away. The proposal is null if none is needed."""
    return {"proposal": adaptation.propose_time_off(get_current_user().id, **time_off)}


@blueprint.get("/coach/proposals/<uuid:id>")
@blueprint.response(200, ProposalSchema)
def get_proposal(id: UUID) -> Proposal:
    """Get a proposal."""
    return proposals.get_proposal(get_current_user().id, id)


@blueprint.post("/coach/proposals/<uuid:id>/accept")
@blueprint.response(200, ProposalSchema)
def accept_proposal(id: UUID) -> Proposal:
    """Apply a proposal, once. 409 `proposal_outdated` or `proposal_answered`."""
    return proposals.accept_proposal(get_current_user().id, id)


@blueprint.post("/coach/proposals/<uuid:id>/decline")
@blueprint.response(200, ProposalSchema)
def decline_proposal(id: UUID) -> Proposal:
    """Decline a proposal. 409 `proposal_answered`."""
    return proposals.decline_proposal(get_current_user().id, id)
