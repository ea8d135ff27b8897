<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Itacate preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <main id="phone">
      <iframe id="app" title="Itacate"></iframe>
      <div class="camera-cutout"></div>
      <div class="home-indicator"></div>
    </main>

    <aside>
      <h1>Itacate</h1>
      <p>
        Either sign-in button opens the test accounts. Each tab is a separate phone:
        <a href="/preview.html" target="_blank" rel="noopener">open a second one</a> to be the
        customer and the cook at once.
      </p>

      <form id="controls">
        <label>
          Screen
          <select name="screen">
            <option value="medium">390 × 844</option>
            <option value="small">320 × 568</option>
            <option value="large">430 × 932</option>
          </select>
        </label>
        <label>
          Location
          <select name="location">
            <option value="success">Narvarte, CDMX</option>
            <option value="denied">Permission denied</option>
            <option value="approximate">Approximate only</option>
            <option value="servicesDisabled">Turned off</option>
            <option value="timeout">No signal</option>
          </select>
        </label>
        <label>
          Photo library
          <select name="photoLibrary">
            <option value="success">Sample photos</option>
            <option value="files">My files</option>
            <option value="denied">Permission denied</option>
          </select>
        </label>
        <label>Offline <input type="checkbox" role="switch" name="isOffline" /></label>
      </form>
      <p class="hint">Scroll to zoom a map. Inside a form, hold Alt too.</p>

      <section id="action" aria-live="polite" hidden>
        <h2></h2>
        <a target="_blank" rel="noopener"></a>
      </section>
    </aside>

    <script type="module" src="/preview.js"></script>
  </body>
</html>
