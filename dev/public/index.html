<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark light" />
    <link rel="icon" href="data:," />
    <title>Fantasy Basketball Analytics</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        /* As on a phone, text outside inputs is not selectable. */
        user-select: none;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      /* wagmi-charts leaves some layers without a size, which a browser takes as 300 px wide. */
      svg:not([width]) {
        width: 100%;
        height: 100%;
      }
      /*
       * A phone keeps the layout of a covered screen or inactive tab, and does not draw it. In a
       * browser the stack sets display: none, which discards the layout and measures every list row
       * as 0 px, and inactive tabs are drawn behind the active one.
       */
      [aria-hidden='true'][style*='display: none'],
      [style*='z-index: -1'] > [aria-hidden='true'] {
        display: flex !important;
        content-visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
