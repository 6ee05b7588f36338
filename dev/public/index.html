<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, minimum-scale=1, viewport-fit=cover"
    />
    <title>Tiledrop preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/layout.css" />
    <link rel="stylesheet" href="/controls.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="system"></div>
    <div id="panel"></div>
  </body>
</html>
