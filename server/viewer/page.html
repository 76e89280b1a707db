<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#27308a" />
    <meta property="og:title" content="Follow live on Switchback" />
    <title>Live tracking · Switchback</title>
    <base href="<%- basePath %>" />
    <link rel="icon" href="viewer/icon/logo.svg" />
    <link rel="stylesheet" href="viewer/leaflet/leaflet.css" />
    <link rel="stylesheet" href="viewer/theme.css" />
    <link rel="stylesheet" href="viewer/page.css" />
    <link rel="stylesheet" href="viewer/map.css" />
    <script defer src="viewer/leaflet/leaflet.js"></script>
    <script type="module" src="viewer/main.js"></script>
  </head>
  <body data-state="<%- state %>">
    <header>
      <svg viewBox="0 0 48 48" width="32" height="32" aria-hidden="true">
        <path
          d="M7 41L33 36.5A5.5 5.5 0 0 0 33 25.6L15 23.4A5 5 0 0 1 15 13.5L29 10.5"
          fill="none"
          stroke="#fff"
          stroke-width="5"
          stroke-linecap="round" />
        <circle cx="38" cy="8.5" r="4" fill="#5fe0ff" />
      </svg>
      Switchback
    </header>
    <main>
      <section id="map-card" class="card" hidden>
        <div
          id="map"
          role="region"
          aria-label="Map"
          data-min-tile-zoom="<%- minTileZoom %>"
          data-max-tile-zoom="<%- maxTileZoom %>"></div>
        <button id="recenter" type="button" hidden>Re-center</button>
      </section>
      <section id="summary" class="card">
        <img src="viewer/icon/logo.svg" width="64" height="64" alt="" />
        <div class="status">
          <h1 id="title" aria-live="polite">Connecting</h1>
          <p id="age"></p>
        </div>
        <p id="message"></p>
        <noscript><p>Turn on JavaScript to follow along.</p></noscript>
        <dl id="figures"></dl>
      </section>
      <section id="ended" class="card" role="status">
        <img src="viewer/icon/logo.svg" width="64" height="64" alt="" />
        <h1>Live tracking has ended</h1>
        <p>
          This link was revoked or has expired. Ask for a new one to follow
          along.
        </p>
      </section>
    </main>
    <template id="figure">
      <div>
        <dt></dt>
        <dd><span></span> <small></small></dd>
      </div>
    </template>
  </body>
</html>
