<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Kinspoon</title>
    <style>
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        height: 100dvh;
      }
      /* On a phone, a TextInput takes the size of its content. */
      input,
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
