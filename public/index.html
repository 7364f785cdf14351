<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta
      name="description"
      content="A scorekeeper for seven racket and rally sports." />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="theme-color"
      content="#F4F4F5"
      media="(prefers-color-scheme: light)" />
    <meta
      name="theme-color"
      content="#16181B"
      media="(prefers-color-scheme: dark)" />
    <title>Tapside</title>
    <link rel="icon" href="icons/favicon.svg" />
    <link rel="apple-touch-icon" href="icons/apple-touch-icon.png" />
    <link rel="manifest" href="manifest.json" />
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
