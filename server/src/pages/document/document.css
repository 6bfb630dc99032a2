.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 24px;
}
.figure {
  display: block;
  font-size: 2.25rem;
  line-height: 1.2;
}
.void .figure {
  text-decoration: line-through;
}
.pairs {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(14rem, 100%), 1fr));
  gap: 16px;
}
.pairs h2 {
  margin-bottom: 4px;
}
.lines {
  padding: 0;
  list-style: none;
}
.lines li {
  padding: 12px 0;
  border-bottom: 1px solid var(--line);
}
.lines label {
  align-items: start;
  gap: 12px;
  cursor: pointer;
}
.lines input {
  flex: none;
  width: 24px;
  height: 24px;
  accent-color: var(--accent-text);
}
.lines .text {
  flex: 1;
  color: var(--title);
}
.sum,
dd {
  flex: none;
  max-width: 60%;
  color: var(--title);
  text-align: right;
}
.sum {
  font-weight: 600;
}
.left-out {
  color: var(--muted);
  font-weight: 400;
}
dl {
  display: grid;
  gap: 4px;
}
dl .strong {
  color: var(--title);
  font-size: 1.125rem;
  font-weight: 700;
}
@media (min-width: 56rem) {
  .columns {
    grid-template-columns: minmax(0, 1fr) 22rem;
    align-items: start;
    gap: 32px;
  }
  article {
    grid-area: 1 / 1;
    padding: 32px;
    border: 1px solid var(--line);
    border-radius: 12px;
  }
  .side {
    grid-area: 1 / 2;
  }
}
@media print {
  form,
  details,
  .button {
    display: none;
  }
}

.whole {
  display: inline-block;
}
