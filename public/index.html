<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0F131C" />
    <title>GateTally</title>
    <style>
      html {
        height: 100%;
        background: #0f131c;
        color-scheme: dark;
        scrollbar-color: #353943 transparent;
      }
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
        height: 100%;
      }
      :focus-visible:not(input, textarea) {
        outline: 2px solid #f4c300;
        outline-offset: 2px;
      }
    </style>
  </head>
  <body>
    <noscript>GateTally needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
