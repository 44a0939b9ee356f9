"""Finds the request in a chatty message, and the two requests in a double one."""

import re

AUXILIARY = (
    r"(?:can|could|should|shall|would|will|do|does|did|is|are|was|were|am|have|has)(?:n[’']?t)?"
)
OPENER = (
    rf"(?:(?:what|how|when|where)s?|why|which|who)\b|{AUXILIARY} (?:i|you|u|we|it|my|that|this"
    r"|there|they)\b|(?:is|are|does|would|will) \w|any(?:thing)?\b|(?:give|tell|show|remind) me\b"
)
COMMAND = r"(?:please|plan|move|swap|skip|cancel|make|add|build|put|suggest|explain|shorten)\b"
CONNECTIVE = r"(?:(?:so|and|but|also|then|plus|anyway|ok|okay|um|btw|if not|if so),? )*"
BOUNDARY = r"(?:[.?!,;:]\s\s?|\s[-–]\s|\s?—\s?|\n)"
# These open a question even without punctuation, as in dictated text.
UNPUNCTUATED_OPENER = (
    r"(?:how (?:much|many|do|can|should|did|was|is)|what (?:should|do|is|was|are|can)|what[’']?s"
    r"|why (?:is|do|am|did|was)|(?:can|could) you|should i)\b"
)
PUNCTUATED_START = re.compile(rf"(?:^|{BOUNDARY}){CONNECTIVE}(?={OPENER})", re.IGNORECASE)
UNPUNCTUATED_START = re.compile(rf"(?:\S+ ){{4,}}?(?={UNPUNCTUATED_OPENER})", re.IGNORECASE)
SECOND_START = re.compile(
    rf"(?:[.?!;]\s\s?|\n|,? (?:and|also|plus),? ){CONNECTIVE}(?={OPENER}|{COMMAND})",
    re.IGNORECASE,
)
IS_REQUEST = re.compile(rf"(?:^|{BOUNDARY}){CONNECTIVE}(?:{OPENER}|{COMMAND})", re.IGNORECASE)
# "How do I prevent it?" and "Any tips?" leave their topic to the preamble.
BACK_REFERENCE = re.compile(
    r"^any|\b(?:it|that|this|them|mine|do)\W*$|^\w+ (?:that|this) ", re.IGNORECASE
)
# "What is my HRV and resting heart rate?" shares its opening between two nouns.
NOUN_PAIR = re.compile(
    r"((?:(?:what|how)(?:[’']?s| is| are| was| were)|(?:show|tell|give) me|explain)(?: my)? )"
    r"((?:\w+ ){1,3})and (?:my )?(\S+(?: \S+){0,4})",
    re.IGNORECASE,
)


def find_request(raw_text: str) -> str:
    """Return `raw_text` from its first question on, or all of it if none stands alone."""
    match = PUNCTUATED_START.search(raw_text) or UNPUNCTUATED_START.match(raw_text)
    request = raw_text[match.end() :] if match else raw_text
    return raw_text if BACK_REFERENCE.search(request) else request


def split_requests(raw_text: str) -> tuple[str, str] | None:
    """Return two candidate requests. Only classification can tell whether they differ."""
    for match in SECOND_START.finditer(raw_text):
        first_text = raw_text[: match.start()]
        if IS_REQUEST.search(first_text):
            return first_text, raw_text[match.end() :]
    if pair := NOUN_PAIR.fullmatch(find_request(raw_text).strip()):
        return pair[1] + pair[2].strip(), pair[1] + pair[3]
    return None
