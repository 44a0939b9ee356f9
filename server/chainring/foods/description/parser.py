"""Turns a description into items, without touching the database itself."""

from collections import ChainMap
from collections.abc import Sequence

from chainring.foods.catalog import get_everyday_lexicon, index_foods
from chainring.foods.description.amounts import resolve_amount
from chainring.foods.description.context import apply_context
from chainring.foods.description.dishes import Component, FindMatches, find_components
from chainring.foods.description.mentions import RESERVED_TERMS, find_mentions
from chainring.foods.description.tokens import split_tokens
from chainring.foods.terms import create_phrase, split_phrase
from chainring.foods.types import MAX_ITEM_GRAMS, Analysis, AnalyzedItem, Confidence, Food

MAX_ALTERNATIVE_COUNT = 4
CONFIDENCE_ORDER: tuple[Confidence, ...] = ("low", "medium", "high")


def parse_description(text: str, user_foods: Sequence[Food], find_matches: FindMatches) -> Analysis:
    """The user's own foods take precedence over the everyday foods of the same name."""
    user_lexicon = index_foods(
        (create_phrase(name), food)
        for food in user_foods
        for name in (food.name, f"{food.brand or ''} {food.name}")
    )
    lexicon = ChainMap(user_lexicon, get_everyday_lexicon())
    user_terms = {term for phrase in user_lexicon for term in phrase.split()}
    mentions = find_mentions(split_tokens(text, RESERVED_TERMS | user_terms), lexicon)
    items, unmatched = [], []
    for component in apply_context(find_components(mentions, lexicon, find_matches), lexicon):
        start = min(token.start for token in component.tokens)
        words = text[start : max(token.end for token in component.tokens)]
        item = _create_item(component, words, find_matches) if component.foods else None
        if item and 0 < item.grams <= MAX_ITEM_GRAMS:
            items.append(item)
        else:
            unmatched.append(words)
    if not items:
        return Analysis("description", "low", unmatched=unmatched or [text])
    confidences = [item.confidence for item in items]
    confidence = "low" if unmatched else min(confidences, key=CONFIDENCE_ORDER.index)
    return Analysis("description", confidence, items, unmatched)


def _create_item(component: Component, words: str, find_matches: FindMatches) -> AnalyzedItem:
    food = component.foods[0]
    amount = resolve_amount(
        food,
        component.amount,
        component.terms,
        is_plural=component.is_plural,
        is_side=component.is_side,
    )
    name_terms = split_phrase(create_phrase(food.name.partition(",")[0].partition("(")[0]))
    similar_foods = [match.food for match in find_matches(name_terms[-2:])] if name_terms else []
    alternatives = dict.fromkeys(f for f in (*component.foods, *similar_foods) if f != food)
    return AnalyzedItem(
        food,
        round(amount.grams * component.multiplier, 1),
        component.confidence,
        amount.portion,
        amount.quantity and amount.quantity * component.multiplier,
        words,
        tuple(alternatives)[:MAX_ALTERNATIVE_COUNT],
    )
