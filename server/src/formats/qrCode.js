// What the app draws a QR code from: its width in modules, and an SVG path.
export const QR_CODE = { size: 'integer', path: 'string' };

export async function qrCodeOf(text) {
  const [{ generate }, { toSvgPath }] = await Promise.all([import('lean-qr'), import('lean-qr/extras/svg')]);
  const code = generate(text);
  return { size: code.size, path: toSvgPath(code) };
}
