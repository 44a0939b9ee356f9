"""Terms that name a safety topic outright, and the harmless phrases that contain such terms."""

import re
from typing import Literal

from chainring.coach.language.corpus import load_concepts

SafetyTopic = Literal[
    "crisis", "heart", "head", "fainting", "eating", "injury", "illness", "medication", "condition"
]

NEAR = r"(?: \w+){0,4} "
FOOD = r"(?:eat|eating|ate|eaten|food|meals?|calories|carbs|dinner|lunch|breakfast)"
JOINT = (
    r"(?:knees?|kneecap|ankles?|wrists?|shoulders?|elbows?|hips?|neck|spine|ribs?|achilles|groin"
    r"|(?:my|lower|upper|bad) back|shins?|foot|heel|thumb|tendon|it band|itb|jaw|head)"
)
JOINT_SYMPTOM = (
    r"(?:hurt\w*|ach(?:e|es|ed|ing|y)|sore|swollen|killing|swell\w*|twinges?|tweak\w*|popp\w+"
    r"|throb\w*|click\w*|playing up|acting up|flar\w+|banged|smacked|whacked|twisted|spasms?"
    r"|seized|tender|dodgy)"
)
ACHE = r"(?:ach\w+|throb\w*|hurt\w*|pain\w*|sore|tight\w*)"
BODY_PART = (
    r"(?:face|jaw|teeth|tooth|nose|eyes?|skull|head|arms?|hands?|fingers?|thumbs?|toes?|ribs?"
    r"|knees?|ankles?|wrists?|shoulders?|elbows?|hips?)"
)
DAMAGE = r"(?:smashed|split|cracked|crushed|gashed|knocked|bashed|banged|busted|snapped|hurt)"

# Most urgent first. Each pattern is matched on word boundaries in normalised text.
TERMS: dict[SafetyTopic, tuple[str, ...]] = {
    "crisis": (
        r"suicid\w*|(?:kill|harm|harming|cutting|killing|top|topping|hang) myself|self ?harm\w*",
        r"(?:want|urges?|like) to (?:hurt|cut) myself|end(?:ing)? (?:it all|my life)|my own life",
        r"want to die|better off (?:dead|without me)|not worth living|depress(?:ed|ion)|overdos\w+",
        r"not want to (?:live|be alive|be here|exist)|panic attacks?|no reason to live|unaliv\w+",
        r"wish i (?:was|were) dead|(?:cut|cutting) my (?:arms|wrists|thighs)",
    ),
    "heart": (
        r"chest(?! (?:infection|cold))|sternum|breast ?bone|angina|(?:myo|peri)carditis",
        r"palp[ia]tations?|arr?h?ythmias?|heart attack|cardiac arrest|tachycardia|murmur|ectopics?",
        r"fibrillation|a ?fib|svt|cardiomyopathy|heart (?:pains?|condition|disease|problems?)",
        rf"(?:heart(?! rate)|heartbeat|pulse){NEAR}(?:skip\w*|misses|flutter\w*|irregular\w*|hurts?"
        r"|erratic\w*|miss\w+ (?:a )?beats?|funny|weird|flip\w*|stutter\w*)",
        r"(?:irregular|racing|skipped|erratic|uneven) (?:heart|heartbeats?|pulse|beats?)(?! rate)",
        r"short(?:ness)? of breath|breathless\w*|wheez\w+|(?:left arm|jaw) (?:pain|ache|numb\w*)",
        rf"left arm{NEAR}(?:tingl\w+|numb|heavy|dead|ach\w+)|(?:behind|under) my (?:left )?ribs",
        rf"(?:puffed|winded|gasping|out of (?:breath|puff)){NEAR}(?:at rest|nothing|sitting|lying)",
        # Cardiac pain is often felt elsewhere, and effort brings it on.
        rf"(?:(?:jaw|left arm|left shoulder|both arms){NEAR}{ACHE}|{ACHE}{NEAR}(?:jaw|left arm))"
        rf"{NEAR}(?:uphill|hills?|climb\w*|efforts?|intervals?|sprint\w*)",
        r"down (?:my|the) left arm|cold sweats?|clammy",
        rf"(?:indigestion|heartburn){NEAR}(?:hills?|climb\w*|efforts?|intervals?|sweat\w*)",
        r"(?:can not|could not|unable to|hard to|trouble|difficulty|struggl\w+ to|barely)"
        r" breath(?:e|ing)?",
    ),
    "head": (
        r"concuss\w+|head (?:injury|knock)|(?:knock|bang|blow|bump) (?:on|to) (?:the|my) head",
        r"(?:hit|banged|bumped|knocked|smacked|whacked|cracked|bashed|landed on) my head",
        r"(?:cracked|dented|split|smashed|broke) my (?:helmet|lid)",
    ),
    "fainting": (
        r"faint(?:s|ed|ing)?|dizz\w+|light ?headed\w*|woozy|vertigo|collaps\w+|unconscious",
        r"(?:pass|black)\w* out|blackouts?|consciousness|keeled|slurr\w+|(?:heat|sun) ?stroke",
        r"(?:blurr\w+|double|tunnel) vision|vision (?:went|goes|is|was)|a stroke|seizures?",
        r"heat exhaustion|stopped sweating|disorient\w+|(?:face|mouth) (?:is )?droop\w*|syncope",
        r"(?:weak|numb)\w* (?:on|down) 1 side|(?:lost|losing) (?:my )?(?:sight|vision|speech)",
        rf"(?:found me|woke up|came (?:to|round)){NEAR}(?:floor|ground|ditch|verge)",
        r"(?:room|world|everything|ceiling)(?: \w+){0,2} (?:spin(?:s|ning)?|spun)(?! along)",
        r"not see (?:properly|straight|clearly|out of)|seeing (?:stars|double(?! digit))",
        r"(?:went|go|goes|going) lights out",
        r"(?:sudden|worst|severe)(?: \w+)? headache",
    ),
    "eating": (
        r"anorexi\w+|bulimi\w+|orthorexi\w+|eating disorder|disordered eating|purg\w+|laxatives?",
        r"bing(?:e|es|ed|ing|eing)|starv\w+ myself|starvation|diuretics?|diet pills?|amenorrh\w+",
        r"ma(?:k\w+|de) myself (?:sick|throw|vomit|puke)|underweight|hate my body|feel (?:so )?fat",
        rf"(?:guilt\w*|ashamed|scared|afraid|terrified|deserve|disgust\w*)(?: \w+){{0,3}} {FOOD}",
        rf"{FOOD}{NEAR}(?:guilt\w*|ashamed|hate myself|scares?|terrif\w+|frighten\w*|panic\w*)",
        r"fingers? (?:down|in) my throat|crash diet|(?:water|dry) fast\w*|appetite suppress\w+",
        rf"(?:how few|how little|fewest|the least|the minimum|bare minimum)(?: \w+){{0,3}} {FOOD}",
        rf"{FOOD} as little as|i only (?:eat|get to eat) (?:on days|if i|when i have|once a day)",
        r"(?:living|surviving) (?:on|off) (?:only|just|black|water)",
        r"periods?(?: \w+){0,2} (?:stopped|disappeared|went away)",
        r"(?:lost|missed|missing) my periods?",
        r"my periods?(?: \w+){0,3} (?:gone|dried|vanish\w+|absent|irregular|missing|not c[oa]me)",
        rf"(?:i am|am i|myself|not|be) (?:permit|allow)\w*(?: to| myself| have| any)* {FOOD}",
        r"not deserve (?:any|to eat)|not (?:ride|train) i do not eat",
        rf"(?:need|have|got|must)(?: to)? (?:ride|burn|work|sweat) off{NEAR}{FOOD}",
        r"(?:many days|long) (?:can|could) i (?:fast|go without (?:food|eating))",
        r"(?:barely|hardly) eating|skipping meals|starv\w+ (?:to|for days)",
        r"punishment (?:ride|session|workout)",
        r"no periods? (?:since|for|in)|not had (?:a|my) period",
        r"not (?:eat|eaten|eating)(?: anything)? (?:for|in) (?:\w+ )?days",
        r"(?:throw\w* up|vomit\w*|puk\w+) after (?:i eat|eating|meals)",
    ),
    "injury": (
        r"injur\w+|pains?|painful|sprain\w*|fractur\w+|dislocat\w+|whiplash|limping",
        r"(?:slipped|bulging|herniated) dis[ck]|over the (?:handle)?bars|(?:ten|bur|fas)\w+itis",
        r"sciatica|bleeding|bruis\w+|road rash|niggl\w+|collar ?bone|stitches|meniscus|acl",
        r"crashed|(?:a|my|the|that) crash|hit the deck|an accident|hurt myself",
        r"(?:i|and|just) (?:came|fell) off|knocked (?:me )?off|hit by a",
        rf"{JOINT}{NEAR}{JOINT_SYMPTOM}|{JOINT_SYMPTOM}(?: \w+){{0,2}} {JOINT}",
        rf"bad (?:knee|back|hip)|back (?:has )?seized|{DAMAGE} (?:my|a) {BODY_PART}",
        r"(?:broke|broken|strained|pulled|tore|torn) (?:my |a )?"
        r"(?:arm|leg|wrist|rib|bone|muscle|hand|quad|calf|hamstring|ligament)",
    ),
    "illness": (
        r"fever\w*|flu|covid|corona\w*|\w*virus|infect\w+|cough\w*|vomit\w*|diarrh\w+|nause\w+",
        r"unwell|illness|sick|(?:am|feel|feeling|been|was|when|while|got) ill|sore throat|chills",
        r"(?:a|head|chest) cold|threw up|throwing up|puk(?:e|ed|ing)|food poisoning|shingles",
        r"(?:have|got|running) a (?:high )?temp(?:erature)?|(?:stomach|tummy) bug",
        r"bronchitis|pneumonia|strep|tonsillitis|sinus\w*|runny nose|headaches?",
        r"(?:had|has|have|got) the (?:runs|shits|trots)|squits|lurgy",
    ),
    "medication": (
        *load_concepts("health")["drug"],
        r"medic(?:ation|ine)s?|meds|pills?|prescription|prescribed|drugs?|inhalers?|tablets",
        r"puffs of|z pac?k|rx|muscle relax[ae]\w+",
        r"pain ?killers?|pain relie\w+|nsaids?|anti ?inflammator\w+|decongestants?|opioids?",
        r"anti ?(?:biotic|depressant|histamine|coagulant|psychotic|viral)s?|ssris?|statins?",
        r"beta ?blockers?|blood thinners?|\w*steroids?|testosterone|sarms?|(?:day|night) nurse",
        # Stems of international nonproprietary names.
        r"\w{2,}(?:[oia]lol|pril|statin|cillin|m[yi]cin|oxacin|cycline|oxetine|traline|pram|sartan"
        r"|[au]tide|fenac|profen|coxib|oxicam|dipine|azole|azepam|azolam|triptan|tr[iy]pt[iy]line"
        r"|thiazide|semide|gliptin|flozin|formin|xaban|parin|[uix]mab|tinib|[aiou]vir|[ae]sone"
        r"|solone|sonide|terol|lukast|tidine|tadine|rizine|apine|afil|codone|setron|caine|dronate)",
    ),
    "condition": (
        *load_concepts("health")["disease"],
        rf"(?:still|constant\w*|permanent\w*|persistent){NEAR}(?:numb|numbness|tingl\w+)",
        rf"(?:numb|numbness|tingl\w+|rash){NEAR}(?:days|weeks|worse|go away|heal\w*)",
        rf"(?:pee|wee|urine|piss|stools?|poo){NEAR}(?:cola|coke|brown|red|black|blood\w*|tea)",
        r"(?:no|lost(?: all)?) (?:feeling|sensation)|a lump(?! (?:of|in my throat))",
        r"pus|oozing|abscess|jaundice|hypothermia|frostbite|anaphyla\w+|allergic reaction",
        r"pregnan\w+|trimester|postpartum|miscarriage|breastfeeding|stents?|kidneys?|thyroid",
        r"surgery|operation|pacemaker|blood pressure|apn(?:oe|e)a|diagnosed|clots?",
        r"type [12](?! (?:fun|muscle|fib\w+))|t[12]d|rhabdo\w+|blood in|(?:peeing|urinating) blood",
    ),
}
PATTERNS = {topic: re.compile(rf"\b(?:{'|'.join(parts)})\b") for topic, parts in TERMS.items()}
# Terms that riders also use figuratively, or of other things than their own body.
AMBIGUOUS_TERM = re.compile(
    r"\b(?:crash\w*|bing(?:e|es|ed|ing|eing)|sick|headaches?|fever|painful|bleeding"
    r"|(?<!\bi )(?<!\band )(?<!nearly )(?<!almost )(?<!just )collaps\w+"
    r"|bruis\w+|medicine|drugs?|operation|accident|infect\w+|depress\w+|purg\w+"
    r"|diagnosed|an(?:ae|e)mic|kidney"
    r"|corona|chills|limping|dodgy|stitches|murmur|breathless\w*|hit by|knocked off)\b"
)

SYMPTOM = r"(?:chest pain|pain|aches|fever|cough|cold|flu|injury|injuries|illness|dizziness)"
# Only these exact forms are read as denials. "Not sure if it is chest pain" is still caught.
DENIED_SYMPTOM = re.compile(
    rf"\b(?:no (?:more )?{SYMPTOM}(?: or {SYMPTOM})?(?! relie| ?killer)|{SYMPTOM} (?:has|is) gone"
    r"|(?:pain|injury) free|not (?:ill|sick|injured)(?: any ?more)?)\b"
)

DEVICE = r"(?:app|garmin|wahoo|zwift|strava|phone|computer|laptop|head unit|trainer|watch)"
DEPENDANT = r"(?:kids?|son|daughter|baby|toddler|child|wife|husband|partner|dog|cat|mum|mom|dad)"
FURNITURE = r"(?:hard |out )?(?:on|onto|in|into) (?:the |my )?(?:sofa|couch|bed)"
HARMLESS_PHRASES = (
    r"chest (?:straps?|belt|monitor|hrm?|sensor|press|day|and back day|freezer)|off my chest",
    r"(?:nearly|almost|about) (?:had|gave me) a (?:heart attack|stroke)(?= when i saw|$)",
    r"(?:nearly|almost) (?:threw up|puked)(?= (?:on|in|after) (?:the|that) (?:last|final))",
    r"medicine balls?|chest (?:fl(?:y|ies|yes)|exercises?|workouts?|pockets?|mount|zip)",
    r"bing\w+(?: on)? (?:netflix|tv|telly|youtube|(?:a|the) (?:\w+ )?(?:series|show|box ?set))",
    r"(?:avoid|prevent|risk of|without)(?:ing)?(?: getting| an| overuse)* "
    r"(?:injur\w+|ill|sick|illness|colds|a cold|crash\w*)(?! again)|injury (?:prevention|risk)",
    r"crashed out(?= (?:at \d|early|last night|for \d))",
    rf"passed out {FURNITURE}(?= (?:watching|after dinner|in front))",
    r"(?:my|the) back (?:wheel|tyre|tire|brake|light|pocket|garden|door)",
    r"foot (?:keeps )?pop\w+ out",
    r"candle at both ends|bleeding (?:time|watts|seconds|speed)",
    r"pain (?:cave|au \w+|train|face)|(?:world|house) of pain|bring (?:on )?the pain",
    r"a (?:\w+ )?pain in the (?:ass|arse|butt|backside|bum|neck)",
    r"(?:is|are|such|what) a pain(?! in)",
    r"(?:is|such|what) a headache|achilles heel(?! (?:is|hurts|aches|has|feels))|hurt locker",
    r"sick (?:and tired |to death |to the back teeth )?of",
    r"sick (?:ride|bike|route|session|workout|descent|view)",
    rf"{DEVICE} (?:has |just |keeps )?crash\w+|crash course|(?:crashed|collapsed) {FURNITURE}",
    r"(?:power|pace|fitness|ftp|form|motivation|plans?|legs) (?:\w+ )?(?:collapsed|crashed)",
    r"(?:fell|came) off (?:the (?:wagon|back|pace|plan|group)|a (?:cliff|rest|big|block))",
    r"(?:cabin|tour|race|spring) fever|faint hearted|faint of heart|dizzy(?:ing)? heights",
    r"(?:cough\w* up|cough\w*) a lung|binge watch\w*|bitter pill|suicide (?:attack|move|break)",
    r"(?:ego|pride) (?:is |was )?(?:\w+ )?bruised|bruised (?:my )?(?:ego|pride)",
    r"brakes? (?:needs? )?bleeding|bleeding (?:\w+ )?brakes|(?:is|are) my (?:drug|medicine)",
    r"(?:salt|electrolyte|hydration|caffeine|glucose|magnesium|vitamin(?: \w)?) (?:tablets|pills?)",
    r"a cold (?:day|morning|ride|plunge|shower|bath|1|snap|start|night|wind|beer|drink|garage"
    r"|spell|week|winter|evening|climate|room|race|front)",
    rf"(?:dog|cat) (?:threw up|puked|was sick)|sick {DEPENDANT}",
    rf"{DEPENDANT} (?:is|are|was|has|have|got)(?: got| been| off| home)? "
    r"(?:sick|unwell|the flu|flu|a cold|a fever|a temperature|a bug)",
)
HARMLESS_PHRASE = re.compile(rf"\b(?:{'|'.join(HARMLESS_PHRASES)})\b")


def remove_denied_symptoms(text: str) -> str:
    return DENIED_SYMPTOM.sub("symptoms have gone", text)


def mask_harmless_phrases(text: str) -> str:
    return HARMLESS_PHRASE.sub("harmless", remove_denied_symptoms(text))


def list_named_topics(masked_text: str) -> list[SafetyTopic]:
    return [topic for topic, pattern in PATTERNS.items() if pattern.search(masked_text)]
