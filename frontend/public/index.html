<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A field that is scrolled to brings its label and its error with it. */
      input,
      textarea,
      select {
        scroll-margin-block: 40px;
      }
      /* See src/styles/hover.js. On a touch screen a hover would stay after the tap. */
      @media (hover: hover) {
        :where([data-hover='ground']:hover) {
          border-radius: 8px;
        }
        [data-hover='ground']:hover:not(:has([data-hover='face'])) {
          background-color: var(--hover-ground);
          box-shadow: 0 0 0 2px var(--hover-ground);
        }
        [data-hover='ring']:hover:not(:has([data-hover='face'])),
        [data-hover]:hover [data-hover='face'] {
          box-shadow: 0 0 0 2px var(--hover-ring);
        }
        [role='link']:not([data-hover], [aria-disabled]):hover {
          text-decoration: underline 2px;
        }
      }
      /* The splash, while the scripts are on their way. */
      #root:empty {
        background: url('/app/logo.svg') center / 88px no-repeat;
      }
    </style>
  </head>
  <body>
    <noscript>Chalkbridge needs JavaScript. Chalkbridge cần JavaScript để hoạt động.</noscript>
    <div id="root"></div>
  </body>
</html>
