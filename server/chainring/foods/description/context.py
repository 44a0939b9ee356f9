"""Adjusts each food to its neighbours, so that nothing is counted twice."""

from dataclasses import replace

from chainring.foods.description.amounts import Amount, find_portion
from chainring.foods.description.dish_terms import HOT_DRINK_TERMS
from chainring.foods.description.dishes import Component, has_bread, replace_with_base
from chainring.foods.description.mentions import (
    TOPPING_WORDS,
    Lexicon,
)
from chainring.foods.terms import DESCRIPTOR_TERMS

MAX_DRY_OATMEAL_GRAMS = 100


def apply_context(components: list[Component], lexicon: Lexicon) -> list[Component]:
    result: list[Component] = []
    for index, component in enumerate(components):
        following = components[index + 1 :]
        has_ingredients = bool(following) and following[0].link in TOPPING_WORDS
        if has_ingredients and component.foods:
            result += _resolve_dish_with_ingredients(component, following, lexicon)
        elif _is_bread_of_previous(component):
            is_counted_already = result and has_bread(result[-1].foods)
            is_sliced = component.foods[0].portions[0].label == "slice"
            result += [] if is_counted_already else [replace(component, is_plural=is_sliced)]
        elif _is_dry_oatmeal(component):
            result.append(replace(component, foods=lexicon["oat"], confidence="medium"))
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
    if terms[-1:] == ["smoothy"] and sum(part.is_side for part in ingredients) > 1:
        return []
    if "omelet" in terms and _is_egg_count(ingredients[0]):
        return [replace(dish, terms=("egg", "omelet"), amount=ingredients[0].amount)]
    if terms == ["oatmeal"] and any(part.terms[-1:] == ["oat"] for part in ingredients):
        return []
    if terms == ["oatmeal"] and (_is_dry_oatmeal(dish) or "milk" in ingredient_terms):
        return [replace(dish, foods=lexicon["oat"])]
    if terms == ["overnight", "oat"] and ingredient_terms & {"milk", "yogurt"}:
        return [replace(dish, foods=lexicon["oat"])]
    if terms == ["fry"]:
        return [replace(dish, foods=lexicon["vegetable stir fry"])]
    if terms == ["sandwich"] and not ingredient_terms & {"chip", "crisp", "fry", "soup"}:
        return [replace_with_base(replace(dish, terms=terms), lexicon)]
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


def _is_bread_of_previous(component: Component) -> bool:
    """Such as the rye of "ham on rye", which is two slices."""
    is_bread = any(food.name.endswith(("bread", "roll", "bun")) for food in component.foods[:1])
    has_no_amount = component.amount.count in (None, 1) and not component.amount.unit
    return component.link in ("on", "in") and is_bread and has_no_amount


def _is_dry_oatmeal(component: Component) -> bool:
    """ "50 g porridge" is the weight of the oats."""
    amount = component.amount
    is_small = amount.unit == "g" and (amount.count or 0) <= MAX_DRY_OATMEAL_GRAMS
    return is_small and list(component.terms) == ["oatmeal"]
