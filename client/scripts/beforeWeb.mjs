// Writes what the web app is built with: its fonts, and the names of its routes.
import fs from 'node:fs';
import path from 'node:path';
import { writeWebFonts } from './webFonts.mjs';

const DRAWING = ['components', 'config', 'features', 'platform', 'store'];

const sourcesIn = (folder) =>
  fs
    .readdirSync(folder, { recursive: true })
    .filter((name) => /\.jsx?$/.test(name))
    .map((name) => `./${name.replaceAll(path.sep, '/')}`)
    .sort();

const code = DRAWING.flatMap((folder) => sourcesIn(folder).map((name) => fs.readFileSync(path.join(folder, name))));
await writeWebFonts('public/generated', code.join('\n'));

fs.mkdirSync('generated', { recursive: true });
fs.writeFileSync('generated/routeNames.json', JSON.stringify(sourcesIn('app')));
