import { drawBadge, drawMasthead, drawParties, factsBlock, joinRows } from './heading.js';
import { logoIn } from './logo.js';
import { COLOR, GAP, STYLE } from './styles.js';
import { heightOf, setText, widthOf } from './text.js';

function classic(sheet, content, logo) {
  drawMasthead(sheet, content, logo);
  drawParties(sheet, content);
}

const PLATE = { width: 150, height: 48, padding: 8 };

// A band of the firm's colour across the top. The logo stands on white, as it was drawn for.
function banner(sheet, content, logo) {
  const { left, right, width, brand } = sheet;
  const set = (text, style, room) => setText(text, { ...style, color: brand.onFill }, room);
  const titles = [
    ...set(content.title, STYLE.title, width * 0.58),
    ...set(content.subtitle, STYLE.subtitle, width * 0.58),
  ];
  const name = logo ? [] : set(content.firmName, STYLE.firm, width - widthOf(titles) - GAP);
  const height = Math.max(heightOf(titles), heightOf(name), PLATE.height) + 68;
  sheet.box(0, 0, sheet.size[0], height, brand.fill);
  sheet.stack(titles, right, (height - heightOf(titles)) / 2, 'right');
  sheet.stack(name, left, (height - heightOf(name)) / 2);
  if (logo) {
    const scale = Math.min(PLATE.width / logo.width, PLATE.height / logo.height);
    const [fit, { padding }] = [[logo.width * scale, logo.height * scale], PLATE];
    const top = (height - fit[1]) / 2;
    sheet.box(left, top - padding, fit[0] + 2 * padding, fit[1] + 2 * padding, COLOR.white);
    sheet.later((pdf) => pdf.image(logoIn(pdf, logo), left + padding, top, { fit, align: 'center', valign: 'center' }));
  }
  sheet.y = (content.badge ? drawBadge(sheet, content.badge, height + 10) - 12 : height) + GAP;
  drawParties(sheet, content);
}

// Where the address shows through the window, and the first fold: a DL envelope by DIN 5008 form B, and a No. 10.
const WINDOWS = {
  A4: { left: 70, width: 210, top: 178, height: 77, fold: 297.6 },
  Letter: { left: 70, width: 270, top: 162, height: 62, fold: 264 },
};
const WINDOW_SIZES = [10, 8.5, 7, 5.5, 4];

// The largest type in which it fits. What is too long even for the smallest is cut.
function fitted(text, style, sizes, { width, height }) {
  const settings = sizes.map((size) => setText(text, { ...style, size }, width));
  const smallest = settings.at(-1);
  return (
    settings.find((lines) => heightOf(lines) <= height) ?? smallest.slice(0, Math.floor(height / smallest[0].height))
  );
}

function drawWindow(sheet, { sender, recipient }, window) {
  const back = fitted(sender, STYLE.small, [7, 6, 5], { ...window, height: 18 });
  sheet.stack(back, window.left, window.top - heightOf(back) - 4);
  const address = fitted(recipient, { color: COLOR.ink }, WINDOW_SIZES, window);
  sheet.stack(address, window.left, window.top);
  sheet.box(14, window.fold, 10, 0.4, COLOR.muted);
}

// A business letter: nothing but the postal address stands in the window, and the title comes below it.
function letter(sheet, content, logo) {
  const { left, right, width, brand } = sheet;
  const { addresses, envelope, facts = [], place, badge } = content;
  const window = WINDOWS[content.paperSize] ?? WINDOWS.A4;
  const column = Math.min(170, right - window.left - window.width - GAP);
  if (logo) sheet.later((pdf) => pdf.image(logoIn(pdf, logo), left, 44, { fit: [180, 60] }));
  else
    sheet.stack(
      fitted(content.firmName, { ...STYLE.firm, color: brand.text }, [18, 14, 10], {
        width: width - column - GAP,
        height: 64,
      }),
      left,
      44,
    );
  drawWindow(sheet, envelope, window);

  const [firm, party] = addresses;
  const own = fitted(joinRows([firm.name, ...firm.lines], 12), STYLE.muted, [8.5, 7, 5], {
    width: column,
    height: 160,
  });
  const factsTop = Math.max(sheet.stack(own, right, 48, 'right') + 14, window.top - 30);
  const factsEnd = sheet.stack(factsBlock(facts, column), right, factsTop, 'right');

  sheet.y = Math.max(window.top + window.height + 2 * GAP, factsEnd + GAP);
  if (badge) drawBadge(sheet, badge, sheet.y + 6);
  sheet.flow(setText(content.heading, { ...STYLE.title, size: 18, color: brand.text }, width - 110));
  const details = [
    envelope.details.length > 0 && `${party.label}: ${envelope.details.join(' · ')}`,
    place && `${place[0]}: ${joinRows([place[1]], 0)}`,
  ];
  sheet.flow(setText(details.filter(Boolean).join('\n'), STYLE.muted, width));
  sheet.y += GAP * 0.6;
}

const LAYOUTS = { classic, banner, letter };

// Draws all that comes before the table. A printout that is addressed to nobody needs no window.
export function drawHead(sheet, content, logo) {
  const isUnaddressed = content.layout === 'letter' && !content.envelope;
  (isUnaddressed ? classic : (LAYOUTS[content.layout] ?? classic))(sheet, content, logo);
}
