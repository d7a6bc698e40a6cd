<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Recipe Library</title>
    <meta name="description" content="Your recipes in one private library, online or off." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FAFBF4" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#141915" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/favicon.svg" type="image/svg+xml" />
    <link rel="icon" href="/icons/icon-192.png" sizes="192x192" />
    <link rel="apple-touch-icon" href="/icons/maskable-512.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #fafbf4;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #141915;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Recipe Library needs JavaScript. Turn it on for this site, then reload.</noscript>
    <div id="root"></div>
  </body>
</html>
