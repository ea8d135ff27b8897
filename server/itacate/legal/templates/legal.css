.language-link,
nav a {
  display: inline-flex;
  align-items: center;
  min-height: 2.75rem;
  padding: 0 1rem;
  border-radius: 1.375rem;
  font-size: 0.875rem;
  text-decoration: none;
}

.language-link { background: rgb(7 24 18 / 35%); color: #ffffff; }
nav { display: flex; flex-wrap: wrap; justify-content: center; gap: 0.5rem; }
nav a { background: var(--surface); }
nav a[aria-current] { background: var(--primary); color: #ffffff; }

ul, ol { margin: 0.75rem 0 0; padding-left: 1.25rem; }
li + li { margin-top: 0.5rem; }
li::marker { color: var(--text-accent); font-weight: 700; }

dl { margin: 0.25rem 0 0; }
dt { padding-top: 0.75rem; font-weight: 700; }
dd { margin: 0; color: var(--text-secondary); }
dd + dt { margin-top: 0.75rem; border-top: 1px solid var(--border); }

.card .button { margin-top: 1rem; }
.summary { border: 1.5px solid var(--primary); }
.section-title { margin: 1.5rem 0.25rem 0.25rem; font-size: 1.5rem; }
