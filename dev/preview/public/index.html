<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Downstep</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/app.css" />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <main id="app"></main>
    <aside id="dev-controls"></aside>
    <script src="/app.js"></script>
  </body>
</html>
