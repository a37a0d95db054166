<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Banana Bread | The Test Kitchen</title>
    <script type="application/ld+json">
      {
        "@context": "https://schema.org",
        "@type": "Recipe",
        "name": "Banana Bread",
        "author": { "@type": "Person", "name": "Nora Bell" },
        "recipeYield": "10 slices",
        "prepTime": "PT15M",
        "cookTime": "PT1H",
        "recipeCategory": "Baking",
        "recipeIngredient": [
          "3 bananas, very ripe",
          "1/3 cup butter, melted",
          "3/4 cup brown sugar",
          "1 egg, beaten",
          "1 tsp baking soda",
          "1 1/2 cups all-purpose flour",
          "1/2 cup walnuts, chopped"
        ],
        "recipeInstructions": [
          "Heat the oven to 350°F and butter a loaf pan.",
          "Mash the bananas, then stir in the butter, sugar and egg.",
          "Fold in the baking soda, flour and walnuts.",
          "Bake for 60 minutes, until a skewer comes out clean."
        ]
      }
    </script>
  </head>
  <body>
    <h1>Banana Bread</h1>
    <p>The blacker the bananas, the better the loaf.</p>
  </body>
</html>
