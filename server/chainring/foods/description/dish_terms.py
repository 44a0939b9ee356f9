"""The kinds of dishes and ingredients that the parser tells apart (model-labelled)."""

from chainring.foods.terms import create_term_set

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
    bake mcmuffin gyoza samosa chew mein thai cola beer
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
MIXED_DISH_TERMS = (FLAVORED_TERMS | FILLED_TERMS) - create_term_set(
    "bread butter chips chocolate cream juice oil sauce toast yogurt"
)
BREADED_DISH_LABELS = ("burger", "burrito", "hot dog", "kebab", "sandwich", "sub", "wrap")
HOT_DRINK_TERMS = create_term_set("americano brew cappuccino coffee espresso latte mocha tea")
