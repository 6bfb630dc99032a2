import { fold, searchTextOf } from '#domain/text.js';
import { queryClient } from './queryClient';

// Ids, instants and addresses of files are no words that anybody looks for.
const NOT_SEARCHED = /^(id|at|type|kind|status|side)$|(Ids?|At|Url)$/;

function textOf(row) {
  const values = Object.entries(row).flatMap(([name, value]) => (NOT_SEARCHED.test(name) ? [] : value));
  return searchTextOf(...values.filter((value) => typeof value === 'string'));
}

// The rows of a saved list that hold every word of `q`, or undefined if the list is not saved.
export function searchSavedList(queryKey, q) {
  const words = fold(q).split(' ');
  const isMatch = (text) => words.every((word) => text.includes(word));
  return queryClient.getQueryData(queryKey)?.pages.flatMap(({ items }) => items.filter((row) => isMatch(textOf(row))));
}
