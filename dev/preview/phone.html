<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Chainring</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="root"></div>
    <div class="system-bar status-bar"></div>
    <div class="system-bar home-indicator"></div>
    <script type="module" src="./phone/main.ts"></script>
  </body>
</html>
