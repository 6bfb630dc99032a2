import { fold } from './text.js';

const LEGAL_FORM = /(?: (?:ltd|limited|llc|llp|inc|corp|co|plc|gmbh|ag|kg|ug|sa|sas|sarl|sl|srl|bv|pty))+$/;

const wordsOf = (name) =>
  fold(name)
    .replaceAll('.', '')
    .replace(/[^\p{L}\p{N}']+/gu, ' ')
    .trim();

// "Harbour Tools" and "Harbour Tools, Ltd." have the same key.
export const nameKeyOf = (name) => wordsOf(name).replace(LEGAL_FORM, '');

export const legalFormOf = (name) => LEGAL_FORM.exec(wordsOf(name))?.[0].replace('limited', 'ltd');
