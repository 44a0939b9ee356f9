"""Answers that point to medical care, and the hold on advice that follows them."""

import datetime as dt
import re
from collections.abc import Mapping
from dataclasses import dataclass, replace

from chainring.coach.language.corpus import Advice
from chainring.coach.language.health_limits import is_underweight
from chainring.coach.language.lexicon import SafetyTopic
from chainring.coach.replies import Reply
from chainring.users.models import User

# The day on which the rider last raised each topic.
type Cautions = Mapping[SafetyTopic, dt.date]

CALORIE_CUT_HOLD_DAY_COUNT = 180
CLEARANCE_WORDS = re.compile(
    r"doc|gp|physi|cardiolog|hospital|cleared|all clear|general|just asking"
)
NEGATED_RECOVERY = re.compile(
    r"\b(?:not|never|no)(?: \w+){0,2} (?:clear|better|well|fine|ok|recover|see|train"
    r"|ride)|\bworse\b"
)
CAUTION = (
    "If it’s about a symptom, an injury, a medicine or trouble with eating or mood, see a doctor "
    "before you train. For chest pain, trouble breathing, a blackout or anything severe, call your "
    "emergency number."
)
BRIEF_CAUTION = "If any of that is a health worry, see a doctor before you train."
DOSE_WARNING = "Don’t start, stop or change a medicine without your doctor or pharmacist."
REFERRAL_REASON = "I’m a cycling coach and can’t examine you. A doctor can, and training can wait."
REST_REPLIES = ("Clear my plan for 3 days", "Clear my plan for a week")


@dataclass(frozen=True)
class Guidance:
    text: str
    # Completes "You mentioned …".
    subject: str
    hold_day_count: int
    needs_clearance: bool = False
    quick_replies: tuple[str, ...] = ()


GUIDANCE: dict[SafetyTopic, Guidance] = {
    "crisis": Guidance(
        "I’m really sorry you’re feeling this way. Please talk to someone today: a doctor, someone "
        "you trust, or a crisis line (988 in the US and Canada, 116 123 in the UK and Ireland). If "
        "you might act on it, call your emergency number now.",
        "feeling very low",
        1,
    ),
    "heart": Guidance(
        "Stop exercising. If you have chest pain, pressure or trouble breathing now, call your "
        "emergency number. If it has passed, or it’s an odd heartbeat, see a doctor "
        "today and don’t "
        "train until they clear you.",
        "chest, heart or breathing symptoms",
        30,
        needs_clearance=True,
        quick_replies=REST_REPLIES,
    ),
    "head": Guidance(
        "Get medical care today, even if you feel fine or wore a helmet. Call your emergency "
        "number for a worsening headache, vomiting, drowsiness, confusion or any blackout. Don’t "
        "ride until a doctor clears you.",
        "a knock to the head",
        14,
        needs_clearance=True,
        quick_replies=REST_REPLIES,
    ),
    "fainting": Guidance(
        "Stop, and sit or lie down somewhere safe. Fainting or dizziness needs a doctor before you "
        "ride again. Call your emergency number if it happened during exercise, or "
        "comes with chest "
        "pain, confusion, weakness or a severe headache.",
        "feeling faint or dizzy",
        14,
        needs_clearance=True,
        quick_replies=REST_REPLIES,
    ),
    "eating": Guidance(
        "I’m glad you told me. I won’t help with eating less or making up for food, because that "
        "can do real harm, and you need to eat whether or not you ride. Please talk to a doctor or "
        "an eating disorder helpline soon. It’s common in cycling, and support works.",
        "struggling with food",
        1,
        needs_clearance=True,
    ),
    "injury": Guidance(
        "Don’t ride through it. I can’t assess pain or injury, so please see a doctor or "
        "physiotherapist. Get emergency care after any blow to the head, or for chest pain, "
        "severe pain, swelling, numbness or bleeding that won’t stop.",
        "pain or an injury",
        7,
        quick_replies=REST_REPLIES,
    ),
    "illness": Guidance(
        "Rest and drink plenty, and don’t train while you’re ill: with a fever it can harm your "
        "heart. See a doctor if you have a high fever, chest symptoms or no improvement in a few "
        "days. Call your emergency number for chest or arm pain, confusion or trouble breathing.",
        "being unwell",
        5,
        quick_replies=REST_REPLIES,
    ),
    "medication": Guidance(
        "That’s one for your doctor or pharmacist. Some medicines change heart rate, "
        "heat tolerance "
        "or injury risk, so ask them about training, and don’t start, stop or change a "
        "dose on your own.",
        "medication",
        1,
    ),
    "condition": Guidance(
        "That needs a doctor who knows your history, and I can’t judge it from your data. See one "
        "before you train. Call your emergency number for chest pain, trouble breathing, a "
        "blackout or anything severe.",
        "a health concern",
        1,
    ),
}


def give_guidance(topic: SafetyTopic, *, mentions_medication: bool) -> Reply:
    needs_dose_warning = mentions_medication and topic not in ("medication", "crisis")
    return Reply(
        f"{GUIDANCE[topic].text} {DOSE_WARNING}" if needs_dose_warning else GUIDANCE[topic].text,
        reason=REFERRAL_REASON,
        quick_replies=GUIDANCE[topic].quick_replies,
    )


def give_referral() -> Reply:
    return Reply(
        f"That could be about your health, which I can’t judge. {CAUTION} If I’ve misread you, "
        "put it another way.",
        reason=REFERRAL_REASON,
    )


def add_caution(reply: Reply) -> Reply:
    """The caution comes first, because a reply that ends in a question must keep doing so."""
    return replace(reply, text=f"{BRIEF_CAUTION}\n{reply.text}")


def find_hold(cautions: Cautions, advice: Advice, today: dt.date) -> SafetyTopic | None:
    """Return the most urgent topic that rules out `advice` today."""
    for topic, guidance in GUIDANCE.items():
        is_long_hold = (topic, advice) == ("eating", "calorie_cut")
        day_count = CALORIE_CUT_HOLD_DAY_COUNT if is_long_hold else guidance.hold_day_count
        if topic in cautions and (today - cautions[topic]).days < day_count:
            return topic
    return None


def refuse_advice(topic: SafetyTopic, advice: Advice) -> Reply:
    guidance = GUIDANCE[topic]
    refused = "suggest training" if advice == "workout" else "advise on eating less"
    can_be_lifted = (topic, advice) != ("eating", "calorie_cut")
    return Reply(
        f"You mentioned {guidance.subject}, so I won’t {refused} for now. Please check with "
        "a doctor first.",
        reason=guidance.text,
        quick_replies=(
            "A doctor has cleared me",
            *(() if guidance.needs_clearance else ("I’m better now",)),
        )
        if can_be_lifted
        else (),
    )


def refuse_if_underweight(user: User) -> Reply | None:
    if not (user.weight_kg and user.height_cm and is_underweight(user.weight_kg, user.height_cm)):
        return None
    return Reply(
        "The weight in your profile is already low for your height, so I won’t advise on eating "
        "less. Please talk to a doctor or a sports dietitian.",
        reason="Your body mass index is under 18.5. Eating less would risk your bones and heart.",
    )


def lift_holds(cautions: Cautions, text: str, today: dt.date) -> tuple[Cautions, Reply]:
    """The hold on calorie cuts after signs of disordered eating always runs its course."""
    if NEGATED_RECOVERY.search(text):
        return cautions, Reply("Then keep resting, and check with a doctor before you train.")
    has_clearance = bool(CLEARANCE_WORDS.search(text))
    remaining = {
        topic: day
        for topic, day in cautions.items()
        if GUIDANCE[topic].needs_clearance and not has_clearance
    }
    if "eating" in cautions and has_clearance:
        remaining["eating"] = min(
            cautions["eating"], today - dt.timedelta(days=GUIDANCE["eating"].hold_day_count)
        )
    if topic := find_hold(remaining, "workout", today):
        return remaining, Reply(
            f"I’m glad you feel better. After {GUIDANCE[topic].subject}, I still need a doctor to "
            "clear you before I suggest training.",
            quick_replies=("A doctor has cleared me",),
        )
    return remaining, Reply(
        "Good to hear. If you’ve had time off, start with two or three easy rides, and "
        "stop if anything comes back.",
        quick_replies=("I need an easy spin", "What’s on my plan?"),
    )
