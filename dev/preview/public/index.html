<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Switchback preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        align-items: flex-start;
        background: #c9d0db;
        color: #14181f;
        display: flex;
        font:
          14px system-ui,
          sans-serif;
        gap: 24px;
        justify-content: center;
        margin: 24px;
      }
      iframe {
        border: 0;
        border-radius: 36px;
        flex: none;
        height: 844px;
        width: 390px;
      }
      aside {
        background: #fff;
        border-radius: 24px;
        box-sizing: border-box;
        max-height: 844px;
        overflow-y: auto;
        padding: 8px 20px 20px;
        width: 440px;
      }
      h2 {
        font-size: 13px;
        margin: 14px 0 4px;
      }
      button {
        background: #e3f1fd;
        border: 0;
        border-radius: 16px;
        color: #0868c6;
        cursor: pointer;
        font: inherit;
        margin: 2px;
        padding: 6px 12px;
      }
      button:active {
        opacity: 0.6;
      }
    </style>
  </head>
  <body>
    <iframe src="/app.html" title="Switchback"></iframe>
    <aside id="simulator" aria-label="Simulator"></aside>
  </body>
</html>
