.ink {
  display: block;
  width: 100%;
  border-radius: 8px;
  background: var(--page);
  fill: none;
  stroke: var(--title);
  stroke-width: 4;
  stroke-linecap: round;
  stroke-linejoin: round;
}
#signing .ink {
  outline: 1px dashed var(--field);
  cursor: crosshair;
  touch-action: none;
  user-select: none;
}
.plain {
  flex: none;
  min-width: 44px;
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--accent-text);
  font: inherit;
}
.photos {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(9rem, 1fr));
  gap: 8px;
}
.photos img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: 8px;
  background: var(--chip);
  object-fit: cover;
}
.file {
  padding: 10px 0;
}
fieldset {
  min-width: 0;
  border: 0;
}
legend {
  padding: 0;
}
.package {
  margin-top: 8px;
  padding: 12px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: var(--page);
}
.package:has(:checked) {
  border-color: var(--accent-text);
}
