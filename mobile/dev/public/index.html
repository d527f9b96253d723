<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Bassinote</title>
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="root">
      <p class="loading">Building the preview. The first time takes about a minute.</p>
    </div>
  </body>
</html>
