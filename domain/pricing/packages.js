// Lines with the same `packageName` are one package of a proposal. Exactly one package counts.
const nameOn = (line) => line.packageName?.trim();

export const packageNamesOf = (lines) => [...new Set(lines.map(nameOn).filter(Boolean))];

// The package that has a selected line, or else the first.
export const countedPackageOf = (lines) =>
  packageNamesOf(lines.filter((line) => line.selected))[0] ?? packageNamesOf(lines)[0];

export function withPackage(lines, name) {
  return lines.map((line) => (nameOn(line) ? { ...line, optional: true, selected: nameOn(line) === name } : line));
}

export const withOnePackage = (lines) => (lines.some(nameOn) ? withPackage(lines, countedPackageOf(lines)) : lines);
