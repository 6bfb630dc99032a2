:root {
  color-scheme: light dark;
  --page: #fff;
  --card: #f8fafc;
  --line: #e2e8f0;
  --field: #64748b;
  --title: #1e293b;
  --body: #475569;
  --muted: #5b6b82;
  --chip: #f1f5f9;
  --good: #166534;
  --good-tint: #dcfce7;
  --waiting: #92400e;
  --waiting-tint: #fef3c7;
  --bad: #991b1b;
  --bad-tint: #fee2e2;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --page: #020617;
    --card: #0f172a;
    --line: #334155;
    --title: #f8fafc;
    --body: #cbd5e1;
    --muted: #94a3b8;
    --chip: #1e293b;
    --good: #bbf7d0;
    --good-tint: #052e16;
    --waiting: #fde68a;
    --waiting-tint: #451a03;
    --bad: #fecaca;
    --bad-tint: #450a0a;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--page);
  color: var(--body);
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}
header,
main {
  max-width: 36rem;
  margin: 0 auto;
  padding: 16px 20px;
}
main {
  padding-bottom: 48px;
}
.wide header,
.wide main {
  max-width: 66rem;
}
header {
  display: flex;
  align-items: center;
  gap: 12px;
  color: var(--title);
  font-weight: 600;
}
header img {
  max-width: 140px;
  max-height: 44px;
  border-radius: 6px;
  background: #fff;
}
.disc {
  display: grid;
  place-items: center;
  flex: none;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--accent);
  color: var(--on-accent);
}
h1,
h2,
strong {
  color: var(--title);
}
h1 {
  font-size: 1.5rem;
  line-height: 1.25;
}
h2 {
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 600;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
a,
summary {
  color: var(--accent-text);
}
summary {
  padding: 10px 0;
  font-weight: 600;
  cursor: pointer;
}
small,
.muted {
  display: block;
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 400;
}
.text {
  white-space: pre-line;
}
.stack,
.groups {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 12px;
}
.groups {
  gap: 24px;
}
.card {
  padding: 16px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--card);
}
.row {
  display: flex;
  justify-content: space-between;
  align-items: baseline;
  gap: 16px;
}
.badge,
.notice {
  background: var(--chip);
}
.badge {
  flex: none;
  padding: 4px 12px;
  border-radius: 99px;
  font-size: 0.75rem;
  font-weight: 600;
}
.notice {
  padding: 12px 16px;
  border-radius: 8px;
}
.good {
  background: var(--good-tint);
  color: var(--good);
}
.waiting {
  background: var(--waiting-tint);
  color: var(--waiting);
}
.bad {
  background: var(--bad-tint);
  color: var(--bad);
}
.label {
  display: block;
  margin-bottom: 4px;
  color: var(--title);
  font-size: 0.875rem;
  font-weight: 600;
}
.input {
  width: 100%;
  min-height: 48px;
  padding: 11px 12px;
  border: 1px solid var(--field);
  border-radius: 8px;
  background: var(--page);
  color: var(--title);
  font: inherit;
}
.input + p {
  margin-top: 4px;
}
.error {
  color: var(--bad);
  font-size: 0.875rem;
}
.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 52px;
  padding: 8px 16px;
  border: 1px solid transparent;
  border-radius: 8px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  transform: scale(0.97);
}
.secondary {
  border-color: var(--line);
  background: var(--page);
  color: var(--title);
}
.danger {
  background: var(--bad-tint);
  color: var(--bad);
}
:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}
