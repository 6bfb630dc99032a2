// What a text that was read as Windows-1252 could also be in another code page.

// Letters that Windows' Latin code pages share, and signs where no letter could stand.
const SHARED = /[ÄÖÜäöüßÉéÓó°]|(?<!\p{L})\u00a0|\u00a0(?![a-z])|€(?!\p{L})|£ ?[-\d)]/u;
// The letters that other pages have for these do not stand in such places.
const SHARED_IN_PLACE = /(?<=\p{L})([úô]\p{L}|[çÇ][aouAOUãõ])|(?<=[B-DF-HJ-NP-TV-Zb-df-hj-np-tv-z])(á\p{L}|í(?![ie]))/u;

export const AMBIGUOUS = new RegExp(`(?!${SHARED.source}|${SHARED_IN_PLACE.source})\\P{ASCII}`, 'u');

// "Muñoz", "Genève", "João" and "5 à 10" would be "Muńoz", "Genčve", "Joăo" and "5 ŕ 10", as no language spells.
const ONLY_WESTERN = /[a-z]ñ[aeiouáéíóú]|[b-df-hj-np-tv-z]è[b-dfgl-np-tv]{1,2}es?\b|[a-zç]ão|\w à \w/i;
// Another alphabet shows as rare signs, or as whole words of accented letters.
const NOT_WESTERN = /(?![À-ÏÑ-ÖØ-Üß-ïñ-öø-üÿŒœ€°ºª²§©®«»¿¡‘’“”–—…\u00a0]|£ ?[-\d)])\P{ASCII}|[À-ÿ]{3}/u;

// One word settles the whole file, as one date settles a column's order.
export const isPlainlyWestern = (text) => ONLY_WESTERN.test(text) && !NOT_WESTERN.test(text);
