/* global document */
import { signaturePath, withTouch } from '#domain/signature.js';

const box = document.getElementById('signing');
const [pad, ink, input, clear] = ['svg', 'path', 'input', 'button'].map((tag) => box.querySelector(tag));
let strokes, pointer;

function show(next) {
  strokes = next;
  ink.setAttribute('d', signaturePath(strokes));
  input.value = strokes.length ? JSON.stringify(strokes) : '';
}

function touch({ clientX, clientY }, isFirst) {
  const { left, top, width } = pad.getBoundingClientRect();
  show(withTouch(strokes, { x: clientX - left, y: clientY - top, width, isFirst }));
}

pad.addEventListener('pointerdown', (event) => {
  if (!event.isPrimary || event.button) return;
  pointer = event.pointerId;
  pad.setPointerCapture(pointer);
  touch(event, true);
});
pad.addEventListener('pointermove', (event) => event.pointerId === pointer && touch(event, false));
pad.addEventListener('lostpointercapture', () => (pointer = null));
clear.addEventListener('click', () => show([]));

show(JSON.parse(input.value || '[]'));
box.hidden = false;
