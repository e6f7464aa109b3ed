<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#000000" />
    <link rel="icon" href="/app/icon.svg" />
    <title>Field Agency</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #000;
        color: CanvasText;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid CanvasText;
        outline-offset: -2px;
      }
      /* A heading takes the focus when its screen opens, and is no control. */
      h1:focus-visible {
        outline: none;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #71717a transparent;
      }
      /* A covered screen stays laid out. With no height, a list in it would mount every row. */
      [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
      /* The screens of other tabs lie behind this one, where the keyboard would still reach them. */
      [aria-hidden="true"] form {
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>Field Agency needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
