<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>%WEB_TITLE%</title>
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="referrer" content="no-referrer" />
    <meta name="theme-color" content="#F7F5F0" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0D1220" media="(prefers-color-scheme: dark)" />
    <style>
      html {
        color-scheme: light dark;
        background: #f7f5f0;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0d1220;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>This app runs on your device, and needs JavaScript to do so.</noscript>
    <div id="root"></div>
  </body>
</html>
