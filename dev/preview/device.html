<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Porthole</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./device.css" />
  </head>
  <body>
    <div id="app"></div>
    <script type="module" src="./device.ts"></script>
  </body>
</html>
