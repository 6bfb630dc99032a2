const fs = require('node:fs');
const path = require('node:path');

const IMPORT = /(?:from|import) '([^']+)'/g;

// An ESLint rule: of two things in one folder, files or folders, at most one leads to the other through its imports.
// `aliases` maps the start of an import to a folder. What is in a `lifted` folder counts as lying beside that folder.
module.exports = function folderCycles({ root, folders = ['.'], aliases, lifted }) {
  function targetOf(file, name) {
    const alias = Object.keys(aliases).find((start) => name.startsWith(start));
    if (alias) return path.join(root, aliases[alias], name.slice(alias.length));
    return name.startsWith('.') ? path.resolve(path.dirname(file), name) : null;
  }

  function partsOf(file) {
    const parts = path
      .relative(root, file)
      .split(path.sep)
      .map((part) => part.replace(/(\.web)?\.jsx?$/, ''));
    return parts[0] === lifted ? [`${parts[0]}/${parts[1]}`, ...parts.slice(2)] : parts;
  }

  // The two neighbours that an import joins: where its two paths part.
  function stepOf(file, name) {
    const target = targetOf(file, name);
    if (!target) return null;
    const [from, to] = [partsOf(file), partsOf(target)];
    const at = from.findIndex((part, index) => part !== (to[index] ?? 'index'));
    return at < 0 ? null : [from, [...to, 'index']].map((parts) => parts.slice(0, at + 1).join('/'));
  }

  function readSteps() {
    const steps = new Map();
    const filesIn = (folder) => fs.readdirSync(folder, { recursive: true }).map((name) => path.join(folder, name));
    for (const file of folders
      .flatMap((folder) => filesIn(path.join(root, folder)))
      .filter((it) => /\.jsx?$/.test(it))) {
      for (const [, name] of fs.readFileSync(file, 'utf8').matchAll(IMPORT)) {
        const [from, to] = stepOf(file, name) ?? [];
        if (from) steps.set(from, (steps.get(from) ?? new Set()).add(to));
      }
    }
    return steps;
  }

  let steps;
  function wayBetween(start, end) {
    steps ??= readSteps();
    const ways = new Map([[start, [start]]]);
    for (const [place, way] of ways) {
      for (const next of steps.get(place) ?? []) if (!ways.has(next)) ways.set(next, [...way, next]);
    }
    return ways.get(end);
  }

  const create = (context) => ({
    'ImportDeclaration, ExportNamedDeclaration[source], ExportAllDeclaration'(node) {
      const [from, to] = stepOf(context.filename, node.source.value) ?? [];
      const wayBack = from && wayBetween(to, from);
      if (wayBack) context.report({ node, message: `Imports run in a circle: ${[from, ...wayBack].join(' → ')}` });
    },
  });
  return { rules: { 'no-folder-cycle': { meta: { type: 'problem' }, create } } };
};
