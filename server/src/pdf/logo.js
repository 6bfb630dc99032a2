import { inflateSync } from 'node:zlib';
import PDFDocument from 'pdfkit';
import { LIMITS } from '#domain/limits.js';

const MOST_REMEMBERED = 8;
const logos = new Map();

class RecordedObject {
  constructor(data = {}) {
    this.data = data;
  }

  end(bytes) {
    this.bytes = bytes;
  }
}

// pdfkit copies most PNGs' pixels without reading them, so a damaged one would only show in the client's viewer.
function assertWholePng({ image, imgData, width, height }) {
  const pixels = inflateSync(imgData, { maxOutputLength: 9 * width * height + 8 * height });
  if (pixels.length < (width * height * image.pixelBitlength) / 8) throw new Error('The picture is cut short');
}

// PDF/A allows no bare CMYK in a file that is meant for RGB, so the four inks come with a formula for it.
function describedInks() {
  const toRgb = new RecordedObject({ FunctionType: 4, Domain: [0, 1, 0, 1, 0, 1, 0, 1], Range: [0, 1, 0, 1, 0, 1] });
  toRgb.end(Buffer.from(`{ 1 exch sub ${'4 -1 roll 1 exch sub 1 index mul exch '.repeat(3)}pop }`));
  return ['DeviceN', ['Cyan', 'Magenta', 'Yellow', 'Black'], 'DeviceRGB', toRgb];
}

function decode(bytes, mostJpegPixels = LIMITS.logoPixels) {
  const image = new PDFDocument({ autoFirstPage: false, font: null }).openImage(bytes);
  const { width, height, orientation } = image;
  const mostPixels = image.imgData ? LIMITS.logoPixels : mostJpegPixels;
  if (!(width * height > 0 && width * height <= mostPixels)) throw new Error('The picture is too large');
  if (image.imgData) assertWholePng(image);
  else if (bytes.lastIndexOf('ffd9', 'hex') < bytes.lastIndexOf('ffda', 'hex'))
    throw new Error('The picture is cut short');
  if (!image.imgData && image.bits !== 8) throw new Error('No PDF holds a JPEG of this depth');
  image.embed({ ref: (data) => new RecordedObject(data) });
  if (image.colorSpace === 'DeviceCMYK') image.obj.data.ColorSpace = describedInks();
  return { width, height, orientation, recorded: image.obj };
}

// A PNG with transparency takes far longer to unpack than a page takes to set, so the result is kept.
// Answers null for anything but a usable PNG or JPEG.
export function openLogo({ id, bytes }) {
  if (!logos.has(id)) {
    if (logos.size >= MOST_REMEMBERED) logos.delete(logos.keys().next().value);
    try {
      logos.set(id, decode(Buffer.from(bytes)));
    } catch {
      logos.set(id, null);
    }
  }
  return logos.get(id);
}

// A JPEG is copied without being unpacked, so a photo may have any number of pixels.
export function openPhoto(bytes) {
  try {
    return decode(Buffer.from(bytes), Infinity);
  } catch {
    return null;
  }
}

function replay(pdf, value) {
  if (Array.isArray(value)) return value.map((entry) => replay(pdf, entry));
  if (!(value instanceof RecordedObject)) return value;
  const reference = pdf.ref(Object.fromEntries(Object.entries(value.data).map(([key, it]) => [key, replay(pdf, it)])));
  reference.end(value.bytes);
  return reference;
}

// The image object that pdfkit's `image` draws.
export const logoIn = (pdf, { recorded, ...size }) => ({ ...size, label: 'Logo', obj: replay(pdf, recorded) });
