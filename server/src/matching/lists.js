export function addTo(map, key, value) {
  if (map.has(key)) map.get(key).push(value);
  else map.set(key, [value]);
}

export function groupedBy(list, keyOf) {
  const groups = new Map();
  for (const it of list) addTo(groups, keyOf(it), it);
  return groups;
}

export const dayNumberOf = (date) => Date.parse(date) / 86_400_000;
