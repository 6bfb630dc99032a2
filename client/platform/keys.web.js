// In the capture phase, as React Native's text fields keep their keys to themselves.
function watch(type, listener) {
  window.addEventListener(type, listener, true);
  return () => window.removeEventListener(type, listener, true);
}

function placeOf(target) {
  if (target.role === 'searchbox') return 'search';
  return target.matches?.('input, textarea, select') ? 'field' : 'page';
}

// `onKey(name, place)` gets names such as "n", "ArrowDown" and "Ctrl+k", and answers true if it has used the key.
export const watchKeys = (onKey) =>
  watch('keydown', (event) => {
    if (event.altKey || event.isComposing) return;
    const name = `${event.ctrlKey || event.metaKey ? 'Ctrl+' : ''}${event.key}`;
    if (!onKey(name, placeOf(event.target))) return;
    event.preventDefault();
    event.stopPropagation();
  });

export const focusElement = (id) => document.getElementById(id)?.focus();

// Only if a field comes first, and not on a touch screen, whose keyboard would cover the rest.
export function focusFirstField(id) {
  const holder = document.getElementById(id);
  if (!holder || holder.contains(document.activeElement) || !window.matchMedia('(pointer: fine)').matches) return;
  const first = holder.querySelector('input, textarea, button, [tabindex="0"]');
  if (first?.matches('input, textarea')) first.focus();
}

export const pressElement = (id) => document.getElementById(id)?.click();

let lastPress = { left: 0, right: 0, top: 0, bottom: 0 };
watch('keydown', ({ key, target }) => ['Enter', ' '].includes(key) && (lastPress = target.getBoundingClientRect()));
// A click that a key or a screen reader made has no pointer.
watch('click', ({ detail, target, clientX: x, clientY: y }) => {
  lastPress = detail ? { left: x, right: x, top: y, bottom: y } : target.getBoundingClientRect();
});

// The edges of the pointer, or of the button that was pressed without one.
export const placeOfLastPress = () => lastPress;

// `onText` gets what is pasted inside the element with this id, and answers true if it has used it.
export const watchPaste = (id, onText) =>
  watch('paste', (event) => {
    const isInside = document.getElementById(id)?.contains(event.target);
    if (isInside && onText(event.clipboardData.getData('text/plain'))) event.preventDefault();
  });

export const opensInNewTab = (event) => Boolean(event.ctrlKey || event.metaKey || event.shiftKey);
