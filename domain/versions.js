const partsOf = (version) => version.split('.').map((part) => parseInt(part, 10) || 0);

export function isOlderVersion(installed, required) {
  const [have, need] = [partsOf(installed), partsOf(required || '0')];
  const difference = [0, 1, 2].map((index) => (have[index] ?? 0) - (need[index] ?? 0)).find(Boolean);
  return difference < 0;
}
