.hero .overline { color: #ffe08a; }

.badges { display: flex; flex-wrap: wrap; gap: 0.5rem; margin: 0.875rem 0 0; padding: 0; list-style: none; }

.badges li {
  padding: 0.25rem 0.75rem;
  border-radius: 1rem;
  background: var(--primary-tint);
  color: var(--text-accent);
  font-size: 0.8125rem;
  font-weight: 600;
}

.hero .badges li { background: rgb(0 0 0 / 22%); color: inherit; }

.dishes { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(18rem, 100%), 1fr)); gap: 0.75rem; }
.dish { overflow: hidden; padding: 0; }
.dish img { display: block; width: 100%; aspect-ratio: 3 / 2; background: var(--surface-muted); object-fit: cover; }
.dish-body { padding: 1rem 1.25rem 1.25rem; }
.dish-heading { display: flex; flex-wrap: wrap; align-items: baseline; justify-content: space-between; column-gap: 1rem; }
.dish p { margin-top: 0.375rem; font-size: 0.9375rem; }
.dish .detail { color: var(--text-secondary); font-size: 0.8125rem; }
.detail strong { color: var(--text-primary); font-weight: 600; }
.price { color: var(--text-accent); font-size: 1.25rem; font-weight: 800; white-space: nowrap; }

.sold-out img { filter: grayscale(1); opacity: 0.6; }
.sold-out .price { color: var(--text-secondary); font-size: 1rem; }

.empty { padding-block: 2.5rem; text-align: center; }

.button { position: sticky; bottom: 1rem; margin-top: 0.5rem; }
