<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#ffffff" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0b0b12" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/favicon.png" />
    <link rel="apple-touch-icon" href="/icon-512.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #ffffff;
        color: #111827;
      }
      #root {
        display: flex;
      }
      .cover {
        position: fixed;
        inset: 0;
        display: grid;
        grid-template-columns: minmax(0, 440px);
        place-content: center;
        justify-items: center;
        padding: 24px;
        font:
          16px/1.5 system-ui,
          sans-serif;
        text-align: center;
      }
      .cover h1 {
        margin: 24px 0 0;
        font-size: 22px;
      }
      body > [hidden] {
        display: none !important;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0b0b12;
          color: #f2f3f8;
        }
      }
    </style>
    <script src="/origin-check.js" defer></script>
  </head>
  <body>
    <div id="root">
      <div class="cover">
        <img src="/icon-192.png" width="96" height="96" alt="Sternlight" />
        <noscript><p>Turn on JavaScript to use Sternlight.</p></noscript>
      </div>
    </div>
    <main id="insecure-origin" class="cover" hidden>
      <img src="/icon-192.png" width="96" height="96" alt="" />
      <h1>Sternlight needs a secure address</h1>
      <p>
        Your browser keeps records for offline use only at an address that starts with
        <b>https://</b>. Ask whoever runs this server for that address. On the server itself, use
        <b>localhost</b>.
      </p>
    </main>
  </body>
</html>
