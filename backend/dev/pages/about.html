<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>About | The Test Kitchen</title>
  </head>
  <body>
    <h1>About us</h1>
    <p>We are a small website with two other pages. This one has no recipe.</p>
  </body>
</html>
