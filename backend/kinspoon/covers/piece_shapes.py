"""The silhouettes that ingredients and their cuts are drawn as."""

from enum import StrEnum, auto


class PieceShape(StrEnum):
    """A shape fixes geometry only: a piece's color is its flesh or body, and skin_color its peel, rind or stalk."""

    # Generic cuts
    CUBE = auto()  # Tofu, feta, crouton, butter
    DICE = auto()  # Chopped onion, pepper, nuts
    CHUNK = auto()  # Stewing meat, potato, squash
    SLICE = auto()  # Carrot coin, radish, potato
    STRIP = auto()  # Sliced pepper, stir-fry beef
    STICK = auto()  # French fry, carrot baton
    WEDGE = auto()  # Apple, peach, avocado, potato
    RING = auto()  # Onion, squid, jalapeño
    HALF = auto()  # New potato, sprout, apricot
    BALL = auto()  # Meatball, mozzarella, cherry tomato
    SLAB = auto()  # Sliced ham or cheese, sashimi
    TRIANGLE = auto()  # Tortilla chip, pita
    DOLLOP = auto()  # Sour cream, whipped cream, mash

    # Particles, drawn many at a time
    SHRED = auto()  # Grated cheese, cabbage, coconut, zest
    CRUMBLE = auto()  # Ground meat, crumbled cheese, bacon bits
    FLAKE = auto()  # Oats, sliced almonds, shavings
    FLECK = auto()  # Chopped herbs, chili flakes
    POWDER = auto()  # Pepper, paprika, poppy seeds
    SEED = auto()  # Sesame, pine nuts, pomegranate
    GRAIN = auto()  # Rice, orzo, barley
    BEAN = auto()
    PEA = auto()  # Peas, chickpeas, lentils, capers, cranberries
    KERNEL = auto()  # Corn, peanuts
    RAISIN = auto()
    CHIP = auto()  # Chocolate chips
    SPRINKLE = auto()  # Multicolored; ignores the piece's color
    CANDY = auto()  # Multicolored buttons; ignores the piece's color
    SMALL_RING = auto()  # Scallions, chives, sliced olives

    # Leaves, herbs and spices
    LEAF = auto()  # Spinach, bay, sage
    RUFFLED_LEAF = auto()  # Lettuce, kale
    LEAF_CLUSTER = auto()  # Basil, mint
    LOBED_LEAF = auto()  # Parsley, cilantro, arugula
    SPRIG = auto()  # Rosemary, thyme
    FROND = auto()  # Dill, fennel
    CINNAMON_STICK = auto()
    STAR_ANISE = auto()

    # Cut vegetables and fruit
    FLORET = auto()
    SPEAR = auto()  # Asparagus
    POD = auto()  # Green bean, snap pea, okra, vanilla
    MUSHROOM_SLICE = auto()
    TOMATO_SLICE = auto()
    CUCUMBER_SLICE = auto()  # Also zucchini and pickle
    BANANA_SLICE = auto()  # Also kiwi and fig
    PINEAPPLE_RING = auto()
    CITRUS_WHEEL = auto()
    CITRUS_WEDGE = auto()

    # Berries, nuts and sweets
    STRAWBERRY = auto()
    STRAWBERRY_HALF = auto()
    BLUEBERRY = auto()
    RASPBERRY = auto()  # Also blackberry
    CHERRY = auto()
    OLIVE = auto()  # Also grape and date
    WALNUT = auto()  # Also pecan
    ALMOND = auto()  # Also pistachio and garlic clove
    CASHEW = auto()
    MARSHMALLOW = auto()
    POPCORN = auto()
    PRETZEL = auto()

    # Seafood, meat, eggs and bread
    SHRIMP = auto()
    SCALLOP = auto()
    MUSSEL = auto()  # skin_color is the shell
    CLAM = auto()  # skin_color is the shell
    BACON = auto()
    SAUSAGE_SLICE = auto()  # Also pepperoni
    EGG_HALF = auto()  # color is the yolk, skin_color the white
    BREAD_SLICE = auto()  # skin_color is the crust
    CRACKER = auto()

    # Pasta
    TUBE = auto()
    ELBOW = auto()
    SHELL = auto()
    SPIRAL = auto()
    BOW_TIE = auto()
    GNOCCHI = auto()
    TORTELLINI = auto()
    RAVIOLI = auto()
    NOODLE = auto()

    # Whole ingredients, whose color is the outside unless noted
    WHOLE_TOMATO = auto()
    WHOLE_APPLE = auto()
    WHOLE_PEAR = auto()
    WHOLE_LEMON = auto()  # Also lime
    WHOLE_ORANGE = auto()
    WHOLE_PEACH = auto()  # Also plum, apricot and mango
    WHOLE_BANANA = auto()
    WHOLE_PINEAPPLE = auto()
    WHOLE_GARLIC = auto()
    WHOLE_ONION = auto()
    WHOLE_BEET = auto()  # Also radish and turnip
    WHOLE_CARROT = auto()  # Also parsnip
    WHOLE_POTATO = auto()  # Also sweet potato
    WHOLE_CHILI = auto()
    WHOLE_BELL_PEPPER = auto()
    WHOLE_CUCUMBER = auto()  # Also zucchini
    WHOLE_EGGPLANT = auto()
    WHOLE_PUMPKIN = auto()
    WHOLE_CABBAGE = auto()
    WHOLE_MUSHROOM = auto()
    WHOLE_GINGER = auto()
    WHOLE_EGG = auto()
    CORN_COB = auto()
    STALK = auto()  # Celery, rhubarb, leek, scallion
    AVOCADO_HALF = auto()  # color is the flesh
    COCONUT_HALF = auto()  # color is the flesh
    CHEESE_WEDGE = auto()
    CHOCOLATE_BAR = auto()
