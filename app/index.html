<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#24282D" />
    <meta name="color-scheme" content="light dark" />
    <title>Task Attendance</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #24282d;
      }
      #root {
        display: flex;
      }
      /* A tab that lies behind the current one takes no focus and costs no painting. */
      [aria-hidden='true'] main {
        content-visibility: hidden;
      }
      html :focus-visible {
        outline: 2px solid #d95f00;
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
    <script type="module" src="./index.web.ts"></script>
  </body>
</html>
