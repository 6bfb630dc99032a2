const OURS = { ar: '{amos|e|abamos}', er: '{emos|imos|i|iamos}' };
const OTHERS = {
  ar: '{ar|a|an|o|aron|aba|aban|ando|ado|ada|ados|adas}',
  er: '{er|ir|e|en|io|ieron|ia|ian|iendo|ido|ida|idos|idas}',
};

const STEMS = {
  'verb.pay': { ar: '{pag|abon|liquid|sald}' },
  'verb.collect': { ar: '{cobr|recaud}', er: '{recib|percib}' },
  'verb.sell': { er: 'vend' },
  'verb.buy': { ar: '{compr|encarg}' },
  'verb.spend': { ar: 'gast' },
  'verb.invoice': { ar: 'factur' },
  'verb.quote': { ar: '{presupuest|cotiz}' },
  'verb.issue': { ar: '{envi|mand}', er: '{emit|exped}' },
  'verb.add': { ar: '{cre|registr|capt}', er: '{añad|abr}' },
  'verb.earn': { ar: '{gan|gener|ingres|aport}' },
  'verb.contact': { ar: '{habl|contact}' },
  'verb.work': { ar: 'trabaj' },
  'verb.hire': { ar: 'contrat' },
  'is.void': { ar: '{anul|cancel}' },
  'is.accepted': { ar: '{acept|aprob|firm}' },
  'is.declined': { ar: 'rechaz' },
  'is.resolved': { er: 'resolv' },
  'noun.refunds': { ar: 'reembols' },
  'noun.returns': { er: 'devolv' },
};

const formsOf = (stems, endings) =>
  Object.entries(stems)
    .map(([kind, stem]) => stem + endings[kind])
    .join();

// The regular forms of the verbs. Any other table overrules them, as "pago" is also a noun.
export const verbs = Object.fromEntries(
  Object.entries(STEMS).flatMap(([tag, stems]) => [
    [tag, formsOf(stems, OTHERS)],
    [`we ${tag}`, formsOf(stems, OURS)],
  ]),
);
