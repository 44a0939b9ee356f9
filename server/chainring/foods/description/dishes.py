"""Decides which foods a mention stands for: "tuna baguette" is two, "banana cake" is one."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, replace

from chainring.foods.description.amounts import Amount, find_portion
from chainring.foods.description.dish_terms import (
    BASES,
    BREADED_DISH_LABELS,
    FILLED_TERMS,
    FLAVORED_TERMS,
    INGREDIENT_TERMS,
    MIXED_DISH_TERMS,
)
from chainring.foods.description.mentions import (
    LIST_WORDS,
    NEGATIONS,
    TOPPING_WORDS,
    Lexicon,
    Mention,
    Span,
)
from chainring.foods.description.tokens import Token
from chainring.foods.ranking import Match
from chainring.foods.terms import DESCRIPTOR_TERMS, create_phrase, split_phrase
from chainring.foods.types import Confidence, Food

MIN_PRECISION_OF_ONE_TERM = 0.6
MIN_PRECISION_OF_SEVERAL_TERMS = 0.4

type FindMatches = Callable[[list[str]], list[Match]]


@dataclass(frozen=True)
class Component:
    """A food of the meal. `foods` holds the candidates, and is empty for unmatched words."""

    tokens: Sequence[Token]
    foods: Sequence[Food] = ()
    terms: Sequence[str] = ()
    amount: Amount = Amount()  # noqa: RUF009 (Amount is immutable.)
    confidence: Confidence = "high"
    is_plural: bool = False
    is_side: bool = False
    multiplier: float = 1
    link: str = ""


def find_components(
    mentions: list[Mention], lexicon: Lexicon, find_matches: FindMatches
) -> list[Component]:
    components: list[Component] = []
    is_side = False
    for mention in _join_ingredient_lists(mentions):
        if mention.link in NEGATIONS:
            continue
        is_side = mention.link in TOPPING_WORDS or (is_side and mention.link not in ".;\n)")
        for component in _resolve_mention(mention, lexicon, find_matches):
            is_main_dish = mention.link in ("on", "in")
            component_is_side = component.is_side or (is_side and not is_main_dish)
            components.append(replace(component, is_side=component_is_side, link=mention.link))
    return components


def _join_ingredient_lists(mentions: list[Mention]) -> list[Mention]:
    """Make one mention of "a ham, cheese and tomato sandwich"."""
    joined: list[Mention] = []
    for mention in reversed(mentions):
        if joined and _is_ingredient_of(mention, joined[-1]):
            dish = joined.pop()
            mention = Mention(mention.link, mention.words + dish.words, mention.amount_tokens)
        joined.append(mention)
    return joined[::-1]


def _is_ingredient_of(mention: Mention, dish: Mention) -> bool:
    dish_terms = [term for span in dish.food_spans for term in span.terms]
    if not mention.food_spans or dish.amount_tokens or len(dish_terms) < 2:
        return False
    has_ingredient = not INGREDIENT_TERMS.isdisjoint(dish_terms[:-1])
    is_mixed_dish = has_ingredient and dish_terms[-1] in MIXED_DISH_TERMS
    continues_list = dish.link == "," and len(dish.food_spans) > 2
    ingredient = mention.food_spans[-1]
    is_ingredient = (
        ingredient.terms[-1] in INGREDIENT_TERMS
        and not ingredient.tokens[-1].is_plural
        and not has_bread(ingredient.foods)
    )
    return (
        is_mixed_dish
        and is_ingredient
        and (dish.link in LIST_WORDS or continues_list)
        and not mention.amount.is_measured
        and mention.link not in TOPPING_WORDS | NEGATIONS
    )


def has_bread(foods: Sequence[Food]) -> bool:
    return any(food.portions[0].label in BREADED_DISH_LABELS for food in foods[:1])


def _resolve_mention(
    mention: Mention, lexicon: Lexicon, find_matches: FindMatches
) -> list[Component]:
    unknown_runs = _find_unknown_runs(mention)
    if len(mention.food_spans) == 1 and not unknown_runs:
        return [_resolve_single_food(mention, lexicon)]
    if whole := _search_whole_mention(mention, find_matches, must_be_exact=not unknown_runs):
        return [whole]
    if not mention.food_spans:
        return [Component(mention.tokens)]
    components = _resolve_food_spans(mention, lexicon)
    for tokens in unknown_runs:
        part = Mention("", [Span("unknown", tokens)])
        found = _search_whole_mention(part, find_matches, must_be_exact=True)
        components.append(replace(found, is_side=True) if found else Component(tokens))
    return [replace(c, confidence="low") if unknown_runs else c for c in components]


def _find_unknown_runs(mention: Mention) -> list[list[Token]]:
    runs: list[list[Token]] = [[]]
    for span in mention.words:
        if span.role == "unknown":
            runs[-1] += span.tokens
        else:
            runs.append([])
    return [run for run in runs if run]


def _create_component(mention: Mention, foods: Sequence[Food], confidence: Confidence) -> Component:
    amount = mention.amount
    if amount.unit_term:  # "A bag of chips" is crisps.
        unit_term = amount.unit_term
        has_unit = [f for f in foods if find_portion(f, unit_term) and amount.unit == "bag"]
        foods = has_unit or foods
    terms = [term for span in mention.words for term in span.terms]
    if confidence == "high" and any(token.is_corrected for token in mention.tokens):
        confidence = "medium"
    is_plural = (mention.food_spans or mention.words)[-1].tokens[-1].is_plural
    return Component(mention.tokens, foods, terms, amount, confidence, is_plural)


def _resolve_single_food(mention: Mention, lexicon: Lexicon) -> Component:
    """A descriptor counts wherever it stands: "rice uncooked" is "uncooked rice"."""
    span = mention.food_spans[0]
    descriptors = [other for other in mention.words if other.role == "descriptor"]
    for descriptor in descriptors:
        if foods := lexicon.get(" ".join(descriptor.terms + span.terms)):
            return _create_component(mention, foods, "high")
    return _create_component(mention, span.foods, "medium" if descriptors else "high")


def _search_whole_mention(
    mention: Mention, find_matches: FindMatches, *, must_be_exact: bool
) -> Component | None:
    terms = split_phrase(" ".join(term for span in mention.words for term in span.terms))
    essential_terms = [term for term in terms if term not in DESCRIPTOR_TERMS]
    for query in dict.fromkeys((tuple(terms), tuple(essential_terms))):
        minimum = MIN_PRECISION_OF_SEVERAL_TERMS if len(query) > 1 else MIN_PRECISION_OF_ONE_TERM
        matches = find_matches(list(query)) if query else []
        foods = [
            match.food
            for match in matches
            if match.precision >= (1 if must_be_exact else minimum)
            # SR28's "egg bagel" and "egg bread" are doughs; FNDDS has the dishes.
            and not (must_be_exact and mention.food_spans and match.food.id.startswith("sr"))
        ]
        if foods:
            return _create_component(mention, foods, "medium")
    return None


def _resolve_food_spans(mention: Mention, lexicon: Lexicon) -> list[Component]:
    *others, head = mention.food_spans
    dish = _create_component(mention, head.foods, "medium")
    if not others:
        return [dish]
    is_filled = head.terms[-1] in FILLED_TERMS
    if head.terms[-1] in FLAVORED_TERMS or (has_bread(head.foods) and not is_filled):
        # "Chicken and leek pie" is closer to "chicken pie" than to "pie".
        foods = lexicon.get(" ".join(others[0].terms + head.terms), head.foods)
        return [replace(dish, foods=foods)]
    if is_filled and has_bread(others[-1].foods):
        return [_create_component(mention, others[-1].foods, "medium")]
    is_counted = is_filled and not mention.amount.is_measured
    if mention.amount_tokens and others[0].tokens[-1].is_plural:
        # A list without commas: "2 eggs bacon toast".
        first = Mention("", others[:1], mention.amount_tokens)
        parts = [first, *(Mention("", [span]) for span in (*others[1:], head))]
        return [_create_component(part, part.words[0].foods, "medium") for part in parts]
    fillings = [
        replace(
            _create_component(Mention("", [span]), span.foods, "medium"),
            is_side=head.terms != ["salad"],
            multiplier=(mention.amount.count or 1) if is_counted else 1,
        )
        for span in others
    ]
    dish = replace(dish, terms=head.terms)
    return [replace_with_base(dish, lexicon), *fillings]


def replace_with_base(dish: Component, lexicon: Lexicon) -> Component:
    if (phrase := " ".join(dish.terms)) not in BASES:
        return dish
    base_name, portion_count = BASES[phrase]
    foods = lexicon[create_phrase(base_name)]
    return replace(dish, foods=foods, terms=(), multiplier=portion_count, confidence="medium")
