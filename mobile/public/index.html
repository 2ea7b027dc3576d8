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
    <script src="/first-requests.js" async></script>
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
      #splash {
        position: fixed;
        inset: 0;
        z-index: 1;
        max-width: 560px;
        margin: auto;
        background: light-dark(#fafafb, #0f1115);
      }
      #splash > div {
        margin: 16px;
        padding: 8px 16px;
        border: 1px solid light-dark(#e7e7ec, #2a2e38);
        border-radius: 12px;
        background: light-dark(#ffffff, #1a1d24);
      }
      #splash > div:first-of-type {
        margin: 0;
        padding-top: calc(8px + env(safe-area-inset-top));
        border-width: 0 0 1px;
        border-radius: 0;
      }
      #splash p {
        height: 16px;
        margin: 12px 0;
        border-radius: 4px;
        background: #8c8ca433;
      }
      #splash p:first-child {
        width: 45%;
      }
      #splash p:nth-child(3) {
        width: 70%;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash">
      <noscript>This app needs JavaScript.</noscript>
      <div><p></p></div>
      <div>
        <p></p>
        <p></p>
        <p></p>
      </div>
      <div>
        <p></p>
        <p></p>
        <p></p>
      </div>
      <div>
        <p></p>
        <p></p>
        <p></p>
      </div>
    </div>
  </body>
</html>
