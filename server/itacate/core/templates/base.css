@font-face {
  font-family: Figtree;
  font-weight: 300 900;
  font-display: swap;
  src: url(/static/figtree.woff2) format('woff2');
}

:root {
  --background: #f3f8f8;
  --surface: #ffffff;
  --surface-muted: #e9f1f1;
  --border: #dce6e7;
  --text-primary: #0d1e19;
  --text-secondary: #526a62;
  --text-accent: #0f6f50;
  --primary: #12865f;
  --primary-tint: #eefbf4;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0a241c;
    --surface: #152d24;
    --surface-muted: #0f211b;
    --border: #1f3d31;
    --text-primary: #f4f9f9;
    --text-secondary: #9db5ac;
    --text-accent: #72daaa;
    --primary-tint: #194332;
  }
}

* { box-sizing: border-box; }

body {
  margin: 0;
  background: var(--background);
  color: var(--text-primary);
  font: 1rem/1.55 Figtree, system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif;
  overflow-wrap: anywhere;
}

h1, h2, h3 { margin: 0; line-height: 1.2; letter-spacing: -0.02em; }
h1 { font-size: 2rem; font-weight: 800; }
h2 { font-size: 1.25rem; }
h3 { font-size: 1rem; }
p { margin: 0.75rem 0 0; }
a { color: var(--text-accent); font-weight: 600; }

.container { max-width: 44rem; margin: 0 auto; padding: 0 1.25rem; }

.hero {
  padding: 0.75rem 0 3.75rem;
  background: linear-gradient(150deg, #0c4a38, #0f6f50 55%, #12865f);
  color: #ffffff;
}

.top-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 2.75rem;
  margin-bottom: 1.5rem;
}

.wordmark {
  padding-left: 1.45em;
  background: url(/static/logo.svg) left center / 1.25em no-repeat;
  font-size: 1.375rem;
  font-weight: 800;
  letter-spacing: -0.03em;
}

main.container { display: grid; grid-template-columns: minmax(0, 1fr); gap: 0.75rem; margin-top: -2.25rem; }

.card {
  padding: 1.25rem;
  border-radius: 1.5rem;
  background: var(--surface);
  box-shadow: 0 2px 8px rgb(13 30 25 / 6%);
}

.overline { margin: 0 0 0.25rem; color: var(--text-accent); font-size: 0.8125rem; font-weight: 700; }
.muted { color: var(--text-secondary); }

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 3.5rem;
  padding: 0.5rem 1.5rem;
  border-radius: 1.75rem;
  background: linear-gradient(135deg, #12865f, #0c4a38);
  box-shadow: 0 8px 18px rgb(18 134 95 / 28%);
  color: #ffffff;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

footer.container { padding-block: 1.5rem 3rem; color: var(--text-secondary); font-size: 0.875rem; text-align: center; }
