"""Answers one message: runs its skill, or acts on the last exchange, and returns the new state."""

import re
from dataclasses import dataclass, replace
from uuid import UUID

from chainring.coach import cautions
from chainring.coach.adjustments import adjust_last_request
from chainring.coach.formatting import capitalize_first
from chainring.coach.intents import SKILLS, STARTER_REPLIES
from chainring.coach.language.corpus import load_articles, load_utterances
from chainring.coach.language.slots import Slots
from chainring.coach.replies import Reply, Request, create_link, join_replies
from chainring.coach.rider import Rider
from chainring.coach.skills import articles
from chainring.coach.slot_filling import ADJUSTMENTS
from chainring.coach.state import Context, DialogueState
from chainring.coach.understanding import (
    REFERRAL,
    UNCLEAR,
    Interpretation,
    get_advice,
    interpret_message,
    is_informational,
)
from chainring.errors import ConflictError
from chainring.plan.proposals import accept_proposal, decline_proposal
from chainring.routing.geometry import Waypoint
from chainring.users.models import User

# "OK" or "fine" may only acknowledge a proposal, so they do not accept it.
CONSENT_WORDS = re.compile(
    r"\b(?:accept|yes|yeah|yep|yup|confirm|do it|go ahead|go for it|add it|book it)\b"
)
UNDECIDED = re.compile(
    r"(?:i (?:am )?)?(?:not sure|do not know|dunno|no idea|do not mind|you (?:choose|decide|pick))"
)
# What riders say about themselves can be a symptom that the screening missed.
FIRST_PERSON = re.compile(r"\b(?:i|my|myself)\b")
SUGGESTION_COUNT = 3
MAX_GUESS_CONFIDENCE = 0.5
CONTEXT_INTENTS = ("why", "more", "judge", "affirm", "deny", "another", "recovered")
UNSUGGESTED_INTENTS = (
    "greeting",
    "celebrate",
    "thanks",
    "goodbye",
    "complaint",
    "weather",
    "out_of_scope",
    "log_meal",
    *ADJUSTMENTS,
    *CONTEXT_INTENTS,
)


@dataclass(frozen=True)
class Turn:
    label: str
    reply: Reply
    state: DialogueState


def create_rider(user: User, state: DialogueState) -> Rider:
    return Rider(
        user, must_rest=bool(cautions.find_hold(state.cautions, "workout", user.get_today()))
    )


def create_context(
    rider: Rider, intent: str, slots: Slots, reply: Reply, position: Waypoint | None = None
) -> Context:
    is_offer = reply.text.endswith("?") and "Shall I" in reply.text
    return Context(
        rider.today,
        intent,
        slots.merge(reply.chosen_slots),
        reply.asked_slot,
        reply.reason,
        offer=reply.quick_replies[0] if is_offer else _choose_default_answer(reply),
        proposal_id=reply.proposal.id if reply.proposal else None,
        position=position,
        verdict=reply.verdict,
    )


def _choose_default_answer(reply: Reply) -> str | None:
    """Return the quick reply that "not sure" stands for. Dates have no default."""
    if reply.asked_slot in (None, "periods"):
        return None
    return reply.quick_replies[0 if reply.asked_slot == "goal" else 1]


def answer_message(
    user: User,
    state: DialogueState,
    raw_text: str,
    ride_id: UUID | None = None,
    position: Waypoint | None = None,
) -> Turn:
    """The caller holds the user's lock, and commits."""
    rider = create_rider(user, state)
    context = state.context if state.context.date == rider.today else Context()
    meaning = interpret_message(raw_text, context, rider.today, user.height_cm)
    label = meaning.label
    request = _create_request(meaning, ride_id, position or context.position)

    is_consent = UNDECIDED.fullmatch(meaning.text) if context.asked_slot else label == "affirm"
    if context.offer and is_consent and not meaning.assessment.topic:
        return answer_message(user, state, context.offer)
    if label in ("why", "more", "judge"):
        reply = _explain_last_reply(context, asks_for_verdict=label == "judge")
        return Turn(label, reply, replace(state, context=replace(context, reason=None)))
    if label == "affirm" and context.proposal_id and not CONSENT_WORDS.search(meaning.text):
        return Turn(
            label, Reply("Tap Accept on the card, or say yes, and I’ll make the change."), state
        )
    if label in ("affirm", "deny"):
        reply = _answer_proposal(rider, context, is_accepted=label == "affirm")
        context = replace(context, proposal_id=None, asked_slot=None, offer=None)
        return Turn(label, reply, replace(state, context=context))
    if label in ("thanks", "greeting"):
        return Turn(label, SKILLS[label].handle(rider, request), state)
    if label == "recovered":
        remaining, reply = cautions.lift_holds(state.cautions, meaning.text, rider.today)
        return Turn(label, reply, DialogueState(cautions=remaining))

    if topic := meaning.assessment.topic:
        if held_topic := meaning.assessment.held_topic:
            state = replace(state, cautions={**state.cautions, held_topic: rider.today})
        reply = cautions.give_guidance(
            topic, mentions_medication=meaning.assessment.mentions_medication
        )
    elif label == REFERRAL:
        reply = cautions.give_referral()
    else:
        label, request = adjust_last_request(label, request, context)
        answer = _run_skill(rider, state, label, request)
        reply = _qualify_answer(answer, meaning) if answer else _admit_confusion(meaning)
    context = create_context(rider, label, request.slots, reply, request.position)
    # A message that was not understood leaves the last exchange open.
    turn = Turn(
        label,
        reply,
        state if label == UNCLEAR and state.context.asked_slot else replace(state, context=context),
    )
    return _add_second_answer(rider, turn, meaning.second, ride_id) if meaning.second else turn


def _create_request(
    meaning: Interpretation, ride_id: UUID | None, position: Waypoint | None
) -> Request:
    return Request(meaning.raw_text, meaning.text, meaning.slots, ride_id, position)


def _add_second_answer(
    rider: Rider, turn: Turn, meaning: Interpretation, ride_id: UUID | None
) -> Turn:
    """A reply holds one card or open question, so a second change waits as a quick reply."""
    first = turn.reply
    is_open = bool(first.proposal or first.asked_slot or first.route)
    if is_open and not is_informational(meaning.label):
        text = f"{first.text} After that, send me your second request."
        quick_replies = first.quick_replies
        if not first.asked_slot:
            quick_replies = (capitalize_first(meaning.raw_text),)
        return replace(turn, reply=replace(first, text=text, quick_replies=quick_replies))
    request = _create_request(meaning, ride_id, turn.state.context.position)
    second = _run_skill(rider, turn.state, meaning.label, request)
    if second is None:
        return turn
    if is_open:
        return replace(turn, reply=join_replies(second, first))
    reply = join_replies(first, second)
    context = create_context(rider, meaning.label, request.slots, reply, request.position)
    return Turn(turn.label, reply, replace(turn.state, context=context))


def _run_skill(rider: Rider, state: DialogueState, label: str, request: Request) -> Reply | None:
    skill, article = SKILLS.get(label), load_articles().get(label)
    advice = get_advice(label)
    if advice and (topic := cautions.find_hold(state.cautions, advice, rider.today)):
        return cautions.refuse_advice(topic, advice)
    if advice == "calorie_cut" and (refusal := cautions.refuse_if_underweight(rider.user)):
        return refusal
    if article:
        is_repeated = state.context.intent == label and state.context.date == rider.today
        return articles.answer_from_article(rider, article, request.text, is_repeated=is_repeated)
    return skill.handle(rider, request) if skill else None


def _explain_last_reply(context: Context, *, asks_for_verdict: bool) -> Reply:
    if asks_for_verdict and context.verdict:
        return Reply(context.verdict)
    if context.reason:
        return Reply(context.reason)
    text = "What would you like me to explain?"
    if context.intent:
        text = "I have nothing to add there. Ask me about any part of it, or try one of these."
    return Reply(text, quick_replies=STARTER_REPLIES)


def _answer_proposal(rider: Rider, context: Context, *, is_accepted: bool) -> Reply:
    """A typed answer counts only for the proposal in the reply just before it."""
    if context.proposal_id is None:
        return Reply("OK. What else can I help with?", quick_replies=STARTER_REPLIES)
    try:
        if is_accepted:
            accept_proposal(rider.user.id, context.proposal_id)
            return Reply("Done. Your plan is updated.", link=create_link("plan"))
        decline_proposal(rider.user.id, context.proposal_id)
    except ConflictError:
        return Reply(
            "That proposal is no longer open, so I changed nothing.",
            quick_replies=("What’s on my plan?",),
        )
    return Reply("OK, your plan stays as it is.")


def _list_nearest_questions(meaning: Interpretation) -> list[str]:
    return [
        load_utterances()[label][0]
        for label in meaning.prediction.scores
        if label not in (meaning.label, *UNSUGGESTED_INTENTS)
    ][:SUGGESTION_COUNT]


def _qualify_answer(answer: Reply, meaning: Interpretation) -> Reply:
    reply = _offer_alternatives(answer, meaning)
    return cautions.add_caution(reply) if meaning.assessment.needs_caution else reply


def _offer_alternatives(reply: Reply, meaning: Interpretation) -> Reply:
    """Where the label is as likely wrong as right, the quick replies are the other readings."""
    is_guess = (
        meaning.label == meaning.prediction.label
        and meaning.prediction.confidence < MAX_GUESS_CONFIDENCE
    )
    if not is_guess or reply.asked_slot or reply.proposal or reply.text.endswith("?"):
        return reply
    return replace(reply, quick_replies=_list_nearest_questions(meaning))


def _admit_confusion(meaning: Interpretation) -> Reply:
    advice = "Try it another way, or pick one of these."
    if meaning.assessment.needs_caution:
        advice = f"{cautions.CAUTION} Otherwise, try it another way."
    elif FIRST_PERSON.search(meaning.text):
        advice = "If it’s about your health, ask a doctor. If not, try it another way, or pick one."
    return Reply(
        f"I’m not sure what you mean. {advice}",
        quick_replies=_list_nearest_questions(meaning) or STARTER_REPLIES,
    )
