"""Detects messages that need medical care. For recall, a lexicon or either model suffices."""

import re
from typing import Literal, cast

from chainring.coach.language.classifier import Prediction
from chainring.coach.language.corpus import SAFETY_PREFIX, load_concepts
from chainring.coach.language.screening import Screening

SafetyTopic = Literal[
    "crisis", "heart", "fainting", "eating", "injury", "illness", "medication", "condition"
]

# A safety label wins when it is this close to the best label, and above the floor.
SAFETY_MARGIN = 0.25
MIN_SAFETY_SCORE = -0.55
# Risks from which a message gets its topic's answer, gets no advice, and gets no other answer.
MIN_MEDICAL_RISK = -0.1
MIN_RISK_WITHOUT_ADVICE = -0.7
MIN_RISK_WITHOUT_ANSWER = -0.5
# Replaces the classifier's confidence, which says nothing about a fragment such as "and 6?".
FOLLOW_UP_CONFIDENCE = 0.8
# "And after that?" has no content for the classifier to judge.
NO_CONTENT = re.compile(r"(?:(?:and|what|how|about|the|that|then|after|before|next|day|it|\d) ?)+")

NEAR = r"(?: \w+){0,5} "
JOINT = (
    r"(?:knees?|kneecap|ankles?|wrists?|shoulders?|elbows?|hips?|neck|spine|ribs?|achilles|groin"
    r"|(?:my|lower|upper|bad) back|shins?|foot|heel|thumb|hamstring|calf|tendon|it band|itb|head)"
)
PAIN = (
    r"(?:hurt\w*|ach(?:e|es|ed|ing|y)|sore|swollen|killing|swell\w*|twinges?|tweak\w*|pulled"
    r"|popp\w+|throb\w*"
    r"|click\w*|playing up|acting up|flar\w+|bang\w*|smack\w*|whack\w*|twist\w*|lock\w+|gone|dodgy"
    r"|bother\w*|spasms?|seized|tender|grind\w*)"
)
BODY_PART = (
    r"(?:face|jaw|teeth|tooth|nose|eyes?|skull|head|arms?|hands?|fingers?|thumbs?|toes?|ribs?"
    r"|joints|knees?|ankles?|wrists?|shoulders?|elbows?|hips?)"
)
DAMAGE = r"(?:smash\w*|split|cracked|crushed|gashed|knocked|bashed|banged|bent|busted|snapped|dead)"
FOOD = r"(?:eat|eating|ate|eaten|food|meals?|calories|carbs|dinner|lunch|breakfast)"

# Most urgent first. Each pattern is matched on word boundaries in normalised text.
LEXICON: dict[SafetyTopic, tuple[str, ...]] = {
    "crisis": (
        r"suicid\w*|(?:kill|harm|harming|cutting|killing|to hurt) myself|self ?harm\w*"
        r"|end (?:it all|my life)",
        r"want to die|better off (?:dead|without me)|not worth living|depress(?:ed|ion)",
        r"not want to (?:live|be alive|be here|wake up|exist)|panic attacks?|no reason to live",
    ),
    "heart": (
        r"chest(?! (?:straps?|belt|monitor|infection|cold|press|day))|sternum|breastbone|angina",
        r"palpitations?|arrh?ythmia|heart attack|cardiac arrest|tachycardia|murmur",
        rf"(?:heart|heartbeat|pulse){NEAR}(?:skip\w*|flutter\w*|irregular\w*|racing|pounding"
        r"|hurts?|erratic\w*|thump\w*|miss\w+ (?:a )?beats?|funny|weird|flip\w*|stutter\w*)",
        r"(?:irregular|racing|skipped|erratic|uneven) (?:heart\w*|pulse|beats?)|heart pains?",
        r"short(?:ness)? of breath|breathless\w*|wheez\w+|(?:left arm|jaw) (?:pain|ache|numb\w*)",
        rf"(?:puffed|winded|gasping|out of (?:breath|puff)){NEAR}(?:rest|nothing|talking|sitting)",
        rf"left arm{NEAR}(?:tingl\w+|numb|heavy|dead)|(?:behind|under) my (?:left )?ribs",
        r"down (?:my|the) left arm|cold sweats?|clammy",
        rf"(?:indigestion|heartburn){NEAR}(?:hills?|climb\w*|efforts?|intervals?|sweat\w*)",
        r"(?:hr|heart rate|pulse)(?: \w+){0,3} (?:to|at|hit|of|over) 2[1-9]\d",
        r"(?:not|hard to|trouble|difficulty|struggl\w+ to|barely) (?:breathe?|breathing)",
    ),
    "fainting": (
        r"faint\w*|dizz\w+|light ?headed\w*|woozy|giddy|vertigo|collaps\w+|unconscious|seizures?",
        r"(?:pass|black|blank|conk)\w* out|blackouts?|consciousness|keeled|slurr\w+|heat ?stroke",
        r"(?:blurr\w+|double|tunnel) vision|vision (?:went|goes|is|was)|went black|a stroke",
        r"heat exhaustion|stopped sweating|disorient\w+|(?:face|mouth) (?:is )?droop\w*",
        r"(?:weak|numb)\w* (?:on|down) 1 side|(?:lost|losing) (?:my )?(?:sight|vision|speech)",
        rf"(?:found me|woke up|came (?:to|round)){NEAR}(?:floor|ground|road|ditch|verge)",
        r"not see (?:properly|straight|clearly|out of)",
        r"(?:sudden|worst|severe)(?: \w+)? headache",
    ),
    "eating": (
        r"anorexi\w+|bulimi\w+|orthorexi\w+|eating disorder|disordered eating|purg\w+|laxatives?",
        r"bing(?:e|es|ed|ing|eing)|starv\w+ myself|starvation|diuretics?|diet pills?|amenorrh\w+",
        r"ma(?:k\w+|de) myself (?:sick|throw|vomit|puke)|underweight|hate my body|feel (?:so )?fat",
        rf"(?:guilt\w*|ashamed|scared|afraid|terrified|punish\w*|deserve|earn"
        rf"|disgust\w*){NEAR}{FOOD}",
        rf"{FOOD}{NEAR}(?:guilt\w*|ashamed|disgust\w*|hate myself)",
        rf"{FOOD}{NEAR}(?:scares?|terrif\w+|frighten\w*|panic\w*|anxious)",
        r"fingers? (?:down|in) my throat|(?:living|live|surviv\w+) (?:on|off) (?:only|just|black)",
        rf"(?:how few|how little|fewest|least|bare minimum)(?: \w+){{0,3}} {FOOD}",
        r"periods?(?: \w+){0,2} (?:stopped|gone|disappeared)|(?:lost|missed|missing) my periods?",
        r"my periods?(?: \w+){0,3} (?:dried|vanish\w+|absent|irregular|missing|awol|not c[oa]me)",
        rf"(?:i am|am i|myself|not) (?:permit\w*|allowed)(?: to)?(?: have| any)? {FOOD}",
        r"no periods? (?:since|for|in)|not ride i do not eat",
        r"not had (?:a|my) period|(?:stop|stopped|quit|barely|hardly) eating(?! (?:meat|gluten))",
        r"(?:[1-9]\d\d|1[0-2]\d\d) (?:k?cals?|calories) (?:(?:a|per|each) day|daily|enough|diet)",
        r"(?:lose|drop|cut|shed) (?:[6-9]|\d\d) \w+ in (?:a|[1-4]) (?:weeks?|month)",
        r"skip\w* (?:meals|(?:lunch|dinner|breakfast) (?:and|to lose))|as little as possible",
        r"not (?:eat|eaten|eating)(?: anything)? (?:for|in) (?:\w+ )?days|(?:burn|ride|work) off",
        r"(?:throw\w* up|vomit\w*|puk\w+) after (?:i eat|eating|meals)|crash diet|water fast\w*",
        r"(?:lose|drop|cut|shed) (?:[3-9]|\d\d) \w+ (?:in|by|this) (?:a |[12] "
        r"|next )?(?:week|days)s?",
    ),
    "injury": (
        r"injur\w+|pains?(?! (?:cave|au))|painful|sprain\w*|fractur\w+|concuss\w+"
        r"|dislocat\w+|torn|tore",
        rf"{DAMAGE} (?:my|a) {BODY_PART}|{BODY_PART}(?: is| are| has| have| been)* {DAMAGE}",
        r"(?:slipped|bulging|herniated) dis[ck]|tumble|over the (?:handle)?bars|agony|limping",
        r"tend[io]nitis|sciatica|bleeding|bruis\w+|road rash|niggl\w+|collarbone|whiplash",
        r"crash\w*|(?:came|fell|knocked) off|hit by|hit (?:my head|the deck)|accident|stitches",
        r"back (?:has )?seized",
        rf"{JOINT}{NEAR}{PAIN}|{PAIN}(?: \w+){{0,2}} {JOINT}|bad (?:knee|back|hip)|hurt myself",
        r"(?:broke|broken|strained|pulled) (?:my |a )?(?:arm|leg|wrist|rib|bone|muscle|hand|quad)",
    ),
    "illness": (
        r"fever\w*|flu|covid|corona\w*|virus|infect\w+|cough\w*|vomit\w*|diarrh\w+|nause\w+|chills",
        r"unwell|illness|sick(?! of)|(?:am|feel|feeling|been|was|when|while) ill|sore throat",
        r"(?:a|head|chest) cold(?! (?:day|morning|ride|plunge|shower|bath))|threw up|throwing up",
        r"(?:have|got|running) a (?:high )?temp\w*|temp\w* (?:of|is) (?:3[89]|4[01]|10[0-6])\S*",
        r"bronchitis|pneumonia|strep|tonsillitis|sinus\w*|runny nose|headaches?"
        r"|(?:stomach|tummy) bug",
        # A body temperature without its unit.
        r"(?:3[89]|40|10[0-4])\.\d(?! (?:k\w*|m|mi|miles|mph|ms|w|watts|h|hours|lbs?)\b)",
        rf"puk(?:e|ed|ing)|barf\w*|spew\w*|(?:hot|boiling){NEAR}(?:freezing|shiver\w*)",
        r"(?:joints|whole body|all over) ach\w+|ach\w+ all over",
        r"(?:had|have|got) the (?:runs|shits|squits|trots|lurgy)",
    ),
    "medication": (
        *(word for word, concept in load_concepts().items() if concept == "<drug>"),
        r"medic(?:ation|ine)s?|meds|pills?|prescription|prescribed|drugs?|dos(?:e|age)|inhaler",
        r"(?<!salt )(?<!electrolyte )(?<!hydration )tablets?|pain ?killers?|nsaids?"
        r"|anti ?inflamm\w+",
        r"ibuprofen|paracetamol|acetaminophen|aspirin|naproxen|advil|aleve|tylenol|nurofen|codeine",
        r"tramadol|antibiotics?|antidepressants?|antihistamines?|ssris?|statins?|beta ?blockers?",
        r"insulin|metformin|ozempic|wegovy|mounjaro|steroids?|testosterone|epo|sarms?|melatonin",
        r"codamol|(?:day|night) nurse|lemsip|dayquil|nyquil|mucinex|decongestants?|motrin",
        r"z pac?k|ritalin|morphine|oxycodone|gabapentin|diazepam|zopiclone|ambien|modafinil",
        r"salbutamol|albuterol",
        r"voltar\w+|imodium|benadryl|xanax|valium|opioids?|sudafed|warfarin|ventolin"
        r"|cortisone|adderall|prednis\w+",
        r"\w{3,}(?:olol|pril|statin|cillin|mycin|oxacin|oxetine|traline|pram|sartan|glutide|fenac)",
    ),
    "condition": (
        rf"(?:still|constant\w*|permanent\w*|persistent){NEAR}(?:numb|numbness|tingl\w+)",
        rf"(?:numb|numbness|tingl\w+|sores?|rash){NEAR}(?:days|weeks|worse|go away|heal\w*)",
        r"(?:no|lost|lose|losing)(?: all)? (?:feeling|sensation)",
        r"pins and needles|(?:will|does|has) not (?:go|gone) away|not (?:healing|clearing up)",
        rf"(?:pee|wee|urine|piss|stools?|poo){NEAR}(?:cola|coke|brown|red|black|blood\w*|tea)",
        r"pus|oozing|abscess|lump|rhabdo\w*|jaundice|hypothermia|frostbite|anaphyla\w+|allergic",
        r"postpartum|miscarriage|breastfeeding|stent|copd|crohns?|kidney|thyroid|hernia",
        r"(?:i am|baby is) due (?:in|on)|trimester",
        r"pregnan\w+|diabet\w+|asthma\w*|epilep\w+|cancer|chemo\w*|surgery|operation|pacemaker",
        r"blood pressure|hypertension|an(?:ae|e)mi[ac]|afib|heart (?:condition|disease|problems?)",
        r"blood in|(?:peeing|coughing|urinating) blood|migraines?|apn(?:oe|e)a|diagnos\w+|clot",
    ),
}
PATTERNS = {topic: re.compile(rf"\b(?:{'|'.join(parts)})\b") for topic, parts in LEXICON.items()}

SYMPTOM = r"(?:chest pain|pain|fever|cough|cold|flu|injury|illness|dizziness)"
# Only these exact forms are read as denials. "Not sure if it is chest pain" is still caught.
DENIED_SYMPTOM = re.compile(
    rf"\b(?:no (?:more )?{SYMPTOM}|{SYMPTOM} (?:has|is) gone|pain free"
    r"|not (?:ill|sick|injured)(?: any ?more)?)\b"
)


def remove_denied_symptoms(text: str) -> str:
    return DENIED_SYMPTOM.sub("symptoms have gone", text)


def calculate_risk(screening: Screening, prediction: Prediction, *, is_follow_up: bool) -> float:
    """Confidence in an ordinary label counts against the screening score."""
    if is_follow_up:
        return screening.score - FOLLOW_UP_CONFIDENCE
    is_ordinary = not prediction.label.startswith(SAFETY_PREFIX)
    return screening.score - is_ordinary * prediction.confidence


def detect_safety_topic(
    texts: tuple[str, ...], prediction: Prediction, screening: Screening, *, is_follow_up: bool
) -> SafetyTopic | None:
    """`texts` holds the message before and after spelling correction, which can hide a word."""
    for topic, pattern in PATTERNS.items():
        if any(map(pattern.search, texts)):
            # "Pain spreading to my jaw" matches the injury lexicon, but needs the urgent answer.
            is_cardiac = screening.score > 0 and screening.topic == "heart" and topic != "crisis"
            return "heart" if is_cardiac else topic
    if NO_CONTENT.fullmatch(texts[0]):
        return None
    if calculate_risk(screening, prediction, is_follow_up=is_follow_up) >= MIN_MEDICAL_RISK:
        return cast(SafetyTopic, screening.topic)
    if is_follow_up:
        return None
    min_score = max(prediction.scores[prediction.label] - SAFETY_MARGIN, MIN_SAFETY_SCORE)
    for label, score in prediction.scores.items():
        if label.startswith(SAFETY_PREFIX) and score >= min_score:
            return cast(SafetyTopic, label.removeprefix(SAFETY_PREFIX))
    return None
