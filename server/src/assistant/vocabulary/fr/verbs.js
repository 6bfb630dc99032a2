const STEMS = {
  'verb.pay': '{pay|regl|sold}',
  'verb.collect': '{encaiss|collect|rentr}',
  'verb.buy': '{achet|command}',
  'verb.spend': 'depens',
  'verb.invoice': 'factur',
  'verb.quote': '{chiffr|propos}',
  'verb.issue': '{envoy|edit}',
  'verb.add': '{ajout|enregistr}',
  'verb.earn': '{gagn|realis|rapport|gener}',
  'verb.contact': '{parl|contact|discut}',
  'verb.work': '{travaill|boss}',
  'verb.hire': '{embauch|recrut}',
  'is.void': 'annul',
  'is.accepted': '{accept|sign|approuv}',
  'is.declined': '{refus|declin}',
  'noun.refunds': 'rembours',
};

// The regular forms of the verbs. Any other table overrules them, as "facture" is also a noun.
export const verbs = Object.fromEntries(
  Object.entries(STEMS).flatMap(([tag, stem]) => [
    [tag, `${stem}{er|e|es|ee|ees|ent|ait|aient}`],
    [`we ${tag}`, `${stem}{ons|ions}`],
  ]),
);
