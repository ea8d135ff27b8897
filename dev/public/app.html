<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Itacate</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* A phone's multiline input grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* A phone's form scrolls a focused field clear of the footer, together with its error. */
      textarea {
        scroll-margin-bottom: 48px;
      }
      /* A page cannot set env(safe-area-inset-*), so override the element that measures it. */
      body > div[style*='safe-area-inset'] {
        padding-top: var(--inset-top) !important;
        padding-bottom: var(--inset-bottom) !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      const parameters = new URLSearchParams(location.search);
      const { style } = document.documentElement;
      style.setProperty('--inset-top', `${Number(parameters.get('insetTop'))}px`);
      style.setProperty('--inset-bottom', `${Number(parameters.get('insetBottom'))}px`);
    </script>
    <script src="/dev/preview.bundle?platform=web&dev=true&lazy=false"></script>
  </body>
</html>
