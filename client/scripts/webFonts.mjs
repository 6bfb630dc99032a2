import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const WEIGHTS = { Inter_400Regular: 400, Inter_600SemiBold: 600, Inter_700Bold: 700 };
const ICON_SET = '@expo/vector-icons/build/vendor/react-native-vector-icons';

// The name changes with the content, so a browser keeps the file for good.
function writeFont(folder, name, bytes) {
  const file = `${name}.${createHash('md5').update(bytes).digest('hex')}.woff2`;
  fs.writeFileSync(path.join(folder, file), bytes);
  return file;
}

// Fontsource has a file for each alphabet, with every weight in it. The app names a family for each weight.
function textFaces(folder) {
  const read = (file) => fs.readFileSync(require.resolve(`@fontsource-variable/inter/${file}`));
  const faces = String(read('wght.css')).replace(/\.\/(files\/([\w-]+)\.woff2)/g, (_, file, name) =>
    writeFont(folder, name, read(file)),
  );
  return Object.entries(WEIGHTS).map(([family, weight]) =>
    faces.replace(/(?<=font-family: )[^;]+/g, family).replace(/(?<=font-weight: )[^;]+/g, weight),
  );
}

// An icon is kept if its whole name stands in quotes somewhere in the code.
async function iconFace(folder, code) {
  const quoted = new Set(code.match(/(?<=['"`])[a-z-]+(?=['"`])/g));
  const glyphs = Object.entries(require(`${ICON_SET}/glyphmaps/Ionicons.json`)).filter(([name]) => quoted.has(name));
  const font = await subsetFont(
    fs.readFileSync(require.resolve(`${ICON_SET}/Fonts/Ionicons.ttf`)),
    String.fromCodePoint(...glyphs.map(([, point]) => point)),
    { targetFormat: 'woff2' },
  );
  return [
    `@font-face { font-family: Ionicons; font-display: block; src: url(${writeFont(folder, 'icons', font)}); }`,
    '.icon::before { font-family: Ionicons; }',
    ...glyphs.map(([name, point]) => `.icon-${name}::before { content: '\\${point.toString(16)}'; }`),
  ];
}

export async function writeWebFonts(folder, code) {
  fs.rmSync(folder, { recursive: true, force: true });
  fs.mkdirSync(folder, { recursive: true });
  fs.writeFileSync(
    path.join(folder, 'fonts.css'),
    [...textFaces(folder), ...(await iconFace(folder, code))].join('\n'),
  );
}
