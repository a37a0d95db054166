<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Red Lentil Soup | The Test Kitchen</title>
  </head>
  <body>
    <nav><a href="about">About</a></nav>
    <article>
      <h1>Red Lentil Soup</h1>
      <p>This is the soup for evenings when the fridge is nearly empty.</p>
      <p>Serves 4</p>
      <h2>Ingredients</h2>
      <ul>
        <li>2 tbsp olive oil</li>
        <li>1 onion, chopped</li>
        <li>2 carrots, diced</li>
        <li>1 tsp ground cumin</li>
        <li>1 cup red lentils</li>
        <li>4 cups vegetable stock</li>
        <li>1 lemon</li>
      </ul>
      <h2>Method</h2>
      <ol>
        <li>Soften the onion and carrots in the oil for 5 minutes.</li>
        <li>Add the cumin, lentils and stock, and simmer for 20 minutes.</li>
        <li>Blend until smooth and finish with lemon juice.</li>
      </ol>
    </article>
  </body>
</html>
