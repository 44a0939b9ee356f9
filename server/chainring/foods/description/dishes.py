"""Decides which foods a mention stands for: "tuna baguette" is two, "banana cake" is one."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, replace

from chainring.foods.description.amounts import Amount, find_portion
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
from chainring.foods.terms import DESCRIPTOR_TERMS, create_phrase, create_term_set, split_phrase
from chainring.foods.types import Confidence, Food

# Foods named before one of these are part of it already.
FLAVORED_TERMS = create_term_set(
    """
    ball bar biryani biscuit brownie bun burger burrito cake casserole cereal cheesecake chili
    chips chocolate chowder chutney cider coffee cookie cracker cream crisps crumble cupcake curry
    dal danish dip doughnut dressing drink dumpling enchilada fajita flapjack frittata fry gel
    granola gravy hummus jam juice kebab korma lasagna latte lemonade loaf masala meatball
    milkshake mousse muesli muffin oil omelette paella pancake pastry pasty pie pizza popcorn powder
    pudding quesadilla quiche ramen ravioli risotto sauce sausage scone shake skewer smoothie soda
    sorbet soup stew sushi syrup taco tart tea tortellini waffle water wings yogurt bread butter
    bake gyoza samosa chew mein thai cola beer
    """
)
# What is left of a dish when its filling is named: the food, and how many usual portions of it.
BASES = {
    "sandwich": ("sandwich bread", 1),
    "toasty": ("sandwich bread", 1),
    "panini": ("ciabatta", 1),
    "sub": ("baguette", 1.5),
    "baguette": ("baguette", 2),
}
FILLED_TERMS = create_term_set("bagel ciabatta croissant pita roll salad toast wrap") | set(BASES)
# "Chicken and leek pie" is one dish, where "coffee and banana cake" is two.
INGREDIENT_TERMS = create_term_set(
    """
    almond apple avocado bacon banana basil bean beef beet berry blackberry blueberry brie broccoli
    butter caramel carrot cheddar cheese cherry chicken chickpea chocolate chorizo coconut cranberry
    cucumber date egg falafel feta garlic ginger halloumi ham honey hummus jam kale lamb leek lemon
    lentil lettuce lime mango mayonnaise mozzarella mushroom nut oat onion orange pea peach pear
    pepper pepperoni pesto pineapple pork potato raisin raspberry rhubarb ricotta salami salmon
    sausage shrimp spinach steak strawberry tofu tomato tuna turkey vegetable walnut
    """
)
HOT_DRINK_TERMS = create_term_set("americano brew cappuccino coffee espresso latte mocha tea")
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
    return _apply_context(components, lexicon)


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
    if not (mention.food_spans and len(dish_terms) > 1) or dish.amount_tokens:
        return False
    ingredient = mention.food_spans[-1]
    was_joined = len(dish.food_spans) > 2 or mention.amount.count is not None
    return (
        (dish.link in LIST_WORDS or (dish.link == "," and was_joined))
        and dish_terms[-1] in (FLAVORED_TERMS | FILLED_TERMS) - {"butter", "cream", "sauce"}
        and dish_terms[-1] not in create_term_set("bread chips chocolate juice oil toast yogurt")
        and any(span.terms[-1] in INGREDIENT_TERMS for span in dish.food_spans[:-1])
        | (dish_terms[-2] in INGREDIENT_TERMS)
        and ingredient.terms[-1] in INGREDIENT_TERMS
        and not ingredient.tokens[-1].is_plural
        and not mention.amount.is_measured
        and mention.link not in TOPPING_WORDS | NEGATIONS
    )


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
    is_plural = mention.words[-1].tokens[-1].is_plural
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
    if not others or head.terms[-1] in FLAVORED_TERMS:
        return [dish]
    is_filled = head.terms[-1] in FILLED_TERMS
    is_counted = is_filled and not mention.amount.is_measured
    if not is_filled and mention.amount_tokens and others[-1].tokens[-1].is_plural:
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
    return [_replace_with_base(dish, lexicon), *fillings]


def _replace_with_base(dish: Component, lexicon: Lexicon) -> Component:
    if (phrase := " ".join(dish.terms)) not in BASES:
        return dish
    base_name, portion_count = BASES[phrase]
    foods = lexicon[create_phrase(base_name)]
    return replace(dish, foods=foods, terms=(), multiplier=portion_count, confidence="medium")


def _apply_context(components: list[Component], lexicon: Lexicon) -> list[Component]:
    """Keep a dish and the ingredients that follow it from being counted twice."""
    result: list[Component] = []
    for index, component in enumerate(components):
        following = components[index + 1 :]
        has_ingredients = bool(following) and following[0].link in TOPPING_WORDS
        if has_ingredients and component.foods:
            result += _resolve_dish_with_ingredients(component, following, lexicon)
        elif _is_in_hot_drink(component, result):
            result.append(replace(component, amount=Amount(unit_term="splash")))
        elif not (result and "omelet" in result[-1].terms and _is_egg_count(component)):
            result.append(component)
    return result


def _resolve_dish_with_ingredients(
    dish: Component, ingredients: list[Component], lexicon: Lexicon
) -> list[Component]:
    terms = [term for term in dish.terms if term not in DESCRIPTOR_TERMS]
    ingredient_terms = {term for part in ingredients if part.is_side for term in part.terms}
    if terms == ["smoothy"] and sum(part.is_side for part in ingredients) > 1:
        return []
    if "omelet" in terms and _is_egg_count(ingredients[0]):
        return [replace(dish, terms=("egg", "omelet"), amount=ingredients[0].amount)]
    if terms == ["oatmeal"] and any(part.terms[-1:] == ["oat"] for part in ingredients):
        return []
    if terms == ["oatmeal"] and "milk" in ingredient_terms:
        return [replace(dish, foods=lexicon["oat"])]
    if terms == ["sandwich"] and not ingredient_terms & {"chip", "crisp", "fry", "soup"}:
        return [_replace_with_base(replace(dish, terms=terms), lexicon)]
    return [dish]


def _is_egg_count(component: Component) -> bool:
    return list(component.terms) == ["egg"] and component.link in TOPPING_WORDS


def _is_in_hot_drink(component: Component, previous: list[Component]) -> bool:
    return (
        component.is_side
        and component.amount.count is None
        and any(find_portion(food, "splash") for food in component.foods[:1])
        and any(HOT_DRINK_TERMS.intersection(drink.terms) for drink in previous[-2:])
    )
