<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-maskable.png" />
    <link rel="stylesheet" href="/page.css" />
    <link rel="stylesheet" href="/generated/fonts.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="splash"><img src="/mark.svg" alt="" width="96" height="96" /></div>
  </body>
</html>
