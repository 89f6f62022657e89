<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Facetwise</title>
    <link rel="icon" href="/images/mark.svg" />
    <link rel="stylesheet" href="/page.css" />
    <link rel="stylesheet" href="/panel.css" />
  </head>
  <body>
    <div id="root"></div>
    <script src="/preview.js"></script>
  </body>
</html>
