import { qrCodeOf } from '#server/formats/qrCode.js';

// A web address, as every camera app opens those. It names the server and holds no secret.
export async function showPairing({ config }) {
  if (!config.hasPublicUrl) return {};
  const url = `${config.publicUrl}/server`;
  return { url, qr: await qrCodeOf(url) };
}
