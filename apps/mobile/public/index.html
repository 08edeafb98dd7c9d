<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#161B1E" />
    <meta name="description" content="Clock in, take breaks and check your hours, also offline." />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html {
        color-scheme: light dark;
        background: light-dark(#eceeea, #0b0e10);
        -webkit-font-smoothing: antialiased;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      /* One ring that has a contrast of 3 on the light ground, the dark ground and the graphite panel. */
      :focus-visible {
        outline: 2px solid #1490ae;
        outline-offset: -2px;
      }
      /* The focus is put there only so that reading starts at the top. */
      h1:focus-visible,
      main:focus-visible {
        outline: none;
      }
      /* biome-ignore-start lint/complexity/noImportantStyles: these must win over every component's own styles */
      @media (prefers-reduced-motion: reduce) {
        * {
          animation-duration: 1ms !important;
          transition-duration: 0s !important;
        }
      }
      @media (forced-colors: active) {
        /* Bars, ticks, rules and markers are empty boxes, which are nothing without their background. */
        div:empty {
          forced-color-adjust: none;
        }
        svg.lucide * {
          stroke: CanvasText;
        }
        [role="tab"][aria-selected="false"] {
          border-color: Canvas !important;
        }
        [aria-current="true"]:not(:focus-visible) {
          outline: 2px dashed Highlight;
          outline-offset: -2px;
        }
      }
      /* biome-ignore-end lint/complexity/noImportantStyles: see above */
      * {
        scrollbar-width: thin;
      }
    </style>
  </head>
  <body>
    <noscript>
      <p>Timekeeping needs JavaScript. Turn it on and reload this page.</p>
      <p lang="es">Timekeeping necesita JavaScript. Actívalo y recarga esta página.</p>
      <p lang="de">Timekeeping braucht JavaScript. Schalten Sie es ein und laden Sie diese Seite neu.</p>
      <p lang="fr">Timekeeping a besoin de JavaScript. Activez-le et rechargez cette page.</p>
    </noscript>
    <div id="root"></div>
  </body>
</html>
