"""Groups tokens into mentions: an amount, and the words that name a food."""

import math
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field, replace
from itertools import groupby, zip_longest
from typing import Literal

from chainring.foods.description.amounts import SIZES, UNITS, Amount
from chainring.foods.description.tokens import FILLER_TERMS, Token
from chainring.foods.terms import CONNECTOR, DESCRIPTOR_TERMS
from chainring.foods.types import Food

MAX_PHRASE_TOKEN_COUNT = 7
ARTICLES = frozenset({"a", "an", "another"})
NEGATIONS = frozenset({"no", "not", "without", "w/o", "minus", "hold", "skipped"})
LIST_WORDS = frozenset({"and", "n", "plus", "then", "or"})
TOPPING_WORDS = frozenset({"with", "w", "using", "containing", "(", ":"})
RESERVED_TERMS = frozenset({*UNITS, *SIZES, *ARTICLES, *NEGATIONS, *LIST_WORDS, *TOPPING_WORDS})

type Lexicon = Mapping[str, Sequence[Food]]
"""The foods that each phrase names exactly, the most likely first."""
Role = Literal["food", "descriptor", "unknown", "amount", "link", "filler"]


@dataclass(frozen=True)
class Span:
    role: Role
    tokens: Sequence[Token]
    foods: Sequence[Food] = ()

    @property
    def terms(self) -> list[str]:
        return [term for token in self.tokens for term in token.phrase.split()]


@dataclass
class Mention:
    link: str
    """The word or separator before the mention."""
    words: list[Span] = field(default_factory=list)
    amount_tokens: list[Token] = field(default_factory=list)

    @property
    def amount(self) -> Amount:
        return _parse_amount(self.amount_tokens)

    @property
    def food_spans(self) -> list[Span]:
        return [span for span in self.words if span.role == "food"]

    @property
    def tokens(self) -> list[Token]:
        return [*self.amount_tokens, *(token for span in self.words for token in span.tokens)]


def find_mentions(tokens: list[Token], lexicon: Lexicon) -> list[Mention]:
    mentions: list[Mention] = []
    link = ""
    spans = _find_spans(_merge_halves(tokens), lexicon)
    for is_link, group in groupby(spans, lambda span: span.role == "link"):
        clause = list(group)
        if is_link:
            words = [span.tokens[0].word for span in clause]
            link = max(words, key=lambda word: (word in NEGATIONS, word in TOPPING_WORDS))
        else:
            _add_clause(mentions, clause, link)
    return mentions


def _merge_halves(tokens: list[Token]) -> list[Token]:
    """Make 1.5 of "one and a half cups", "a cup and a half of rice" and "a bagel and a half"."""
    merged: list[Token] = []
    for token, following in zip_longest(tokens, tokens[1:]):
        merged.append(token)
        if [previous.word for previous in merged[-3:]] != ["and", "a", "half"] or len(merged) < 4:
            continue
        *earlier, last = merged[:-3]
        if last.value:
            merged = [*earlier, replace(last, value=last.value + 0.5)]
        elif earlier and (last.phrase in UNITS or following is None or _is_link(following)):
            whole = earlier.pop()
            if whole.value or whole.word in ARTICLES:
                merged = [*earlier, replace(whole, value=(whole.value or 1) + 0.5), last]
    return merged


def _find_spans(tokens: list[Token], lexicon: Lexicon) -> list[Span]:
    spans: list[Span] = []
    index = 0
    while index < len(tokens):
        span = _match_food(tokens, index, lexicon, spans) or Span(
            _classify_token(tokens[index]), tokens[index : index + 1]
        )
        spans.append(span)
        index += len(span.tokens)
    return spans


def _match_food(
    tokens: list[Token], index: int, lexicon: Lexicon, previous_spans: list[Span]
) -> Span | None:
    """Take the longest phrase, unless it is one word that has another role here."""
    previous = previous_spans[-1] if previous_spans else None
    amount = _parse_amount(previous.tokens) if previous and previous.role == "amount" else Amount()
    for end in range(min(index + MAX_PHRASE_TOKEN_COUNT, len(tokens)), index, -1):
        candidate = tokens[index:end]
        foods = lexicon.get(" ".join(token.phrase for token in candidate))
        if not foods or _is_amount_of_first_food(candidate, amount):
            continue
        if len(candidate) == 1 and _qualifies_next_word(candidate[0], tokens[end : end + 1]):
            return None
        if candidate[0].phrase in DESCRIPTOR_TERMS:
            # "Roast chicken legs" is "chicken legs", not "roast chicken".
            rest = _match_food(tokens, index + 1, lexicon, [])
            if rest and len(rest.tokens) >= len(candidate):
                return None
        return Span("food", candidate, foods)
    return None


def _is_amount_of_first_food(candidate: list[Token], amount: Amount) -> bool:
    """ "2 sausages and mash" is not two plates of sausage and mash."""
    has_connector = len(candidate) > 2 and candidate[1].phrase == CONNECTOR
    is_counted = candidate[0].is_plural and (amount.count or 0) > 1
    return has_connector and (amount.is_measured or is_counted)


def _qualifies_next_word(token: Token, following: list[Token]) -> bool:
    """Such as "bar" in "a bar of chocolate", and "roast" in "roast parsnips"."""
    has_other_role = token.phrase in UNITS or token.phrase in DESCRIPTOR_TERMS
    return has_other_role and any(
        next_token.word == "of"
        or not (_is_link(next_token) or next_token.value or next_token.phrase in FILLER_TERMS)
        for next_token in following
    )


def _is_link(token: Token) -> bool:
    return (
        token.is_separator
        or token.phrase == CONNECTOR
        or token.word in LIST_WORDS | TOPPING_WORDS | NEGATIONS
    )


def _classify_token(token: Token) -> Role:
    if _is_link(token):
        return "link"
    is_multiplier = token.word == "x" or token.word in ARTICLES
    if token.value is not None or is_multiplier or token.phrase in UNITS or token.phrase in SIZES:
        return "amount"
    if token.phrase in FILLER_TERMS:
        return "filler"
    is_descriptor = token.word.endswith("%") or DESCRIPTOR_TERMS.issuperset(token.phrase.split())
    return "descriptor" if is_descriptor else "unknown"


def _add_clause(mentions: list[Mention], clause: list[Span], link: str) -> None:
    """An amount precedes its food, unless the clause is like "rice 150g chicken 200g"."""
    spans = [span for span in clause if span.role != "filler"]
    if mentions and spans and all(span.role == "descriptor" for span in spans):
        if link not in NEGATIONS:
            mentions[-1].words += spans  # "100 g pasta (dry)".
        return
    runs = [
        (is_amount, list(group))
        for is_amount, group in groupby(_drop_lone_descriptors(spans), lambda s: s.role == "amount")
    ]
    is_amount_last = bool(runs) and not runs[0][0] and runs[-1][0]
    for index, (is_amount, run) in enumerate(runs):
        tokens = [token for span in run for token in span.tokens]
        if not is_amount:
            leading = runs[index - 1][1] if index and not is_amount_last else []
            amount_tokens = [token for span in leading for token in span.tokens]
            mentions.append(Mention(link, run, amount_tokens))
            link = ","
        elif is_amount_last or index == len(runs) - 1:
            _add_trailing_amount(mentions, tokens, link, is_alone=len(runs) == 1)


def _drop_lone_descriptors(spans: list[Span]) -> list[Span]:
    """Such as "nice" in "a nice big bowl of soup"."""
    runs = [list(group) for _, group in groupby(spans, lambda span: span.role == "amount")]
    return [span for run in runs if any(s.role != "descriptor" for s in run) for span in run]


def _add_trailing_amount(
    mentions: list[Mention], tokens: list[Token], link: str, *, is_alone: bool
) -> None:
    """A weight replaces the mention's own amount: "2 eggs (100 g)"."""
    amount = _parse_amount(tokens)
    if all(token.word in ARTICLES or token.phrase == "side" for token in tokens):
        return
    is_cut = amount.count is None and tokens[-1].is_plural  # "Apple slices" gives no amount.
    if is_cut and mentions and mentions[-1].amount.count is None:
        return
    if not mentions or (is_alone and link in LIST_WORDS and amount.count is not None):
        mentions.append(Mention(link, [Span("unknown", tokens)]))
    elif amount.is_measured or (is_alone and amount.unit):
        mentions[-1].amount_tokens = tokens
    else:
        mentions[-1].amount_tokens += tokens


def _parse_amount(tokens: Sequence[Token]) -> Amount:
    """Numbers multiply ("2 x 30 g", "half a dozen"), and a weight outranks its container."""
    numbers = [token.value for token in tokens if token.value is not None]
    if len(numbers) == 2 and tokens[0].word.endswith("ty") and tokens[1].value:  # "Twenty five".
        numbers = [sum(numbers)]
    size = next((SIZES[token.phrase] for token in tokens if token.phrase in SIZES), None)
    units = [Amount(unit_term=token.phrase) for token in tokens if token.phrase in UNITS]
    unit_term = max(units, key=lambda unit: unit.is_measured, default=Amount()).unit_term
    words = {token.word for token in tokens}
    has_article = bool(words & ARTICLES) and not words & {"little", "bit", "lot"}
    return Amount(math.prod(numbers) if numbers or has_article else None, unit_term, size)
