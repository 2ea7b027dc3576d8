<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#ffffff" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#1a1d24" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/180.png" />
    <title>Estate</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        position: fixed;
        inset: 0;
        overflow: hidden;
        background: light-dark(#fafafb, #0f1115);
      }
      #root {
        display: flex;
      }
      [dir='rtl'] :placeholder-shown {
        direction: rtl;
      }
      :focus-visible {
        outline: 2px solid #813dfe;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
