"""The stored thread: sending a message, opening the coach, and paging."""

import datetime as dt
from dataclasses import asdict, replace
from uuid import UUID, uuid4

from sqlalchemy import delete, select, update

from chainring.api.pagination import MICROSECOND, Cursor, Page, fetch_page
from chainring.coach import dialogue
from chainring.coach.language.periods import create_week
from chainring.coach.language.slots import Slots
from chainring.coach.models import ChatMessage, Conversation, MessageKind
from chainring.coach.replies import Reply
from chainring.coach.rider import Rider
from chainring.coach.skills import reviews
from chainring.coach.state import DialogueState, DialogueStateSchema
from chainring.database import db
from chainring.errors import NotFoundError
from chainring.plan.adaptation import review_plan
from chainring.plan.models import Proposal
from chainring.rides.service import get_ride
from chainring.routing.geometry import Waypoint
from chainring.users.locking import lock_user

STATE_SCHEMA = DialogueStateSchema()


def list_messages(user_id: UUID, *, limit: int, cursor: Cursor | None = None) -> Page[ChatMessage]:
    statement = select(ChatMessage).filter_by(user_id=user_id)
    return fetch_page(statement, ChatMessage.ts, ChatMessage.id, limit=limit, cursor=cursor)


def send_message(
    user_id: UUID,
    text: str,
    message_id: UUID | None = None,
    ride_id: UUID | None = None,
    position: Waypoint | None = None,
) -> ChatMessage:
    """Store the message and return its reply. A repeated `message_id` returns the first reply."""
    message_id = message_id or uuid4()
    user = lock_user(user_id)
    if stored_reply := _find_reply(user_id, message_id):
        return stored_reply
    if ride_id:
        get_ride(user_id, ride_id)
    state = _load_state(db.session.get(Conversation, user_id))
    turn = dialogue.answer_message(user, state, text, ride_id, position)

    # Some plan services commit, which releases the lock, so a retry may have finished meanwhile.
    lock_user(user_id)
    if stored_reply := _find_reply(user_id, message_id):
        db.session.rollback()
        return stored_reply
    _append_message(ChatMessage(id=message_id, user_id=user_id, role="user", text=text))
    reply = _append_reply(user_id, turn.reply, "chat", message_id)
    _get_conversation(user_id).state = STATE_SCHEMA.dump(turn.state)
    db.session.commit()
    return reply


def open_thread(user_id: UUID) -> None:
    """Add the day's briefing and the week's review once, and end with any pending proposal."""
    proposals = review_plan(user_id).proposals
    user = lock_user(user_id)
    conversation = _get_conversation(user_id)
    state = _load_state(conversation)
    rider = dialogue.create_rider(user, state)
    if rider.must_rest:
        proposals = [proposal for proposal in proposals if proposal.kind == "away"]

    reply = None
    if conversation.briefing_date is None or conversation.briefing_date < rider.today:
        _append_weekly_review(rider, conversation.briefing_date)
        reply = replace(reviews.give_briefing(rider), proposal=next(iter(proposals), None))
        _append_reply(user_id, reply, "briefing")
        conversation.briefing_date = rider.today
    elif state.context.asked_slot:
        # A reminder would bury the coach's open question.
        proposals = []
    for proposal in _list_buried_proposals(user_id, proposals):
        text = (
            f"This is still waiting for your answer. {proposal.reason}"
            if _was_offered(proposal)
            else f"I’d make a change to your plan. {proposal.reason}"
        )
        reply = Reply(text, reason=proposal.reason, proposal=proposal)
        _append_reply(user_id, reply, "reminder")
    if reply:
        context = dialogue.create_context(rider, "briefing", Slots(), reply)
        conversation.state = STATE_SCHEMA.dump(replace(state, context=context))
    db.session.commit()


def _append_weekly_review(rider: Rider, last_briefing_date: dt.date | None) -> None:
    last_week = create_week(rider.today, -1)
    is_due = last_briefing_date is None or last_briefing_date <= last_week.last_day
    if is_due and (review := reviews.create_review(rider, last_week)):
        _append_reply(rider.user.id, review, "review")


def _list_buried_proposals(user_id: UUID, proposals: list[Proposal]) -> list[Proposal]:
    """Return those that are not among the newest messages."""
    if not proposals:
        return []
    shown_ids = {each.proposal_id for each in list_messages(user_id, limit=len(proposals)).items}
    return [proposal for proposal in proposals if proposal.id not in shown_ids]


def _was_offered(proposal: Proposal) -> bool:
    return db.session.scalar(select(ChatMessage.id).filter_by(proposal_id=proposal.id)) is not None


def _find_reply(user_id: UUID, message_id: UUID) -> ChatMessage | None:
    message = db.session.get(ChatMessage, message_id)
    if message is None:
        return None
    if message.user_id != user_id or message.role != "user":
        raise NotFoundError("Message", message_id)
    return db.session.scalars(select(ChatMessage).filter_by(reply_to_id=message_id)).one()


def _get_conversation(user_id: UUID) -> Conversation:
    conversation = db.session.get(Conversation, user_id, populate_existing=True)
    if conversation is None:
        conversation = Conversation(user_id=user_id, state={})
        db.session.add(conversation)
    return conversation


def _load_state(conversation: Conversation | None) -> DialogueState:
    state: DialogueState = STATE_SCHEMA.load(conversation.state if conversation else {})
    return state


def _append_reply(
    user_id: UUID, reply: Reply, kind: MessageKind, reply_to_id: UUID | None = None
) -> ChatMessage:
    if reply.proposal:
        db.session.execute(
            delete(ChatMessage).filter_by(proposal_id=reply.proposal.id, kind="reminder")
        )
        db.session.execute(
            update(ChatMessage).filter_by(proposal_id=reply.proposal.id).values(proposal_id=None)
        )
    return _append_message(
        ChatMessage(
            user_id=user_id,
            role="coach",
            kind=kind,
            text=reply.text,
            reply_to_id=reply_to_id,
            proposal=reply.proposal,
            quick_replies=list(reply.quick_replies),
            rows=list(reply.rows),
            link=reply.link,
            route=reply.route and asdict(reply.route),
        )
    )


def _append_message(message: ChatMessage) -> ChatMessage:
    """`ts` orders the thread, so it increases even where two servers' clocks disagree."""
    last_ts = db.session.scalar(
        select(ChatMessage.ts)
        .filter_by(user_id=message.user_id)
        .order_by(ChatMessage.ts.desc())
        .limit(1)
    )
    now = dt.datetime.now(dt.UTC)
    message.ts = max(now, last_ts + MICROSECOND) if last_ts else now
    db.session.add(message)
    db.session.flush()
    return message
