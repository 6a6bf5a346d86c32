<!doctype html>
<html lang="en">
  <head>
    <meta charset="UTF-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="description" content="Every doll you love, on display wherever you are." />
    <link rel="icon" type="image/svg+xml" href="./src/assets/app-icon.svg" />
    <title>Vitrine</title>
  </head>
  <body>
    <div id="root"></div>
    <noscript>Turn on JavaScript to see your collection.</noscript>
    <script type="module" src="./src/main.tsx"></script>
  </body>
</html>
