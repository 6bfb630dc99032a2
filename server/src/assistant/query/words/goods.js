import { FIGURES, guessed, hinted, implied, ITEM, named, onBothSides, PARTIES, TRADE } from './cues.js';

const IN_A_PLACE = 'name.warehouse|noun.warehouses|where';
const TRADED = `${TRADE}|${FIGURES}`;
const NOT_LINES = 'asks.catalogue|asks.oneLine|asks.lastLine';

const traded = [
  named(`${TRADED} ~${ITEM}|of.qty ?${TRADED} !${NOT_LINES}`),
  implied(`verb.sell|verb.buy ~which !${PARTIES}|${ITEM}|ask.sum|unit|${NOT_LINES}`, { groupBy: 'item' }),
  named(`verb.spend|noun.expenses ~which ~asks.onWhat !${PARTIES}|ask.sum|unit`, { groupBy: 'item' }),
  named('~rank.best|rank.worst ~noun.items !noun.stock|is.inStock|of.price|of.cost|of.worth'),
  named(`verb.sell ~rank.best|rank.worst !noun|who|unit|group|name|when`, { groupBy: 'item' }),
  implied('verb.pay ~name.item|name.wording ~for !noun|is|not|who|asks.oneLine'),
  // "How much consulting did we do in May" has no verb of its own.
  implied('~name.item ~we ~tense.past ~period ~ask !noun.stock|is|of.cost|of.price'),
  named(`~group.kind ?${TRADED}|verb.get`),
  guessed('~name.item'),
];

const stock = (...rest) => [
  implied(`noun.items|noun.stock ?noun.stock|noun.items ${rest.join(' ')}`),
  hinted(`~name.item|name.warehouse ${rest.join(' ')}`),
];

export const GOODS_WORDS = {
  ...onBothSides('sold', 'bought', traded),
  ...onBothSides('salesLines', 'purchaseLines', [
    named(`${TRADE}|verb.pay|of.price ~asks.oneLine ?${TRADE}|noun.invoices`),
    named(`of.price ~asks.oneLine ~ask.average ?${TRADE}|verb.pay`, { measure: 'price' }),
    named('verb.sell|verb.buy ~asks.lastLine ?noun.items'),
  ]),
  returned: { side: 'sales', cues: [named('noun.returns ~asks.units ?verb.get')] },
  items: {
    cues: [
      ...stock(`!${IN_A_PLACE}`),
      named(`~asks.catalogue ?${TRADED} ?noun.items`),
      hinted('~is.lowStock|is.outOfStock|is.negativeStock|is.inStock'),
      hinted('~of.price ~rank'),
      guessed('~rank.most|rank.least ~which !noun|verb|who|is|period', { measure: 'qty' }),
    ],
  },
  stockLevels: {
    cues: [
      ...stock('~name.warehouse|noun.warehouses'),
      hinted('~name.warehouse'),
      hinted('~is|of|ask.sum|rank ~noun.warehouses'),
      implied(`where ~${ITEM}|noun.stock ?noun.stock|noun.items`, { groupBy: 'warehouse' }),
    ],
  },
  warehouses: { cues: [named(`noun.warehouses !${ITEM}|noun.stock|name.warehouse|is|of|ask.sum|rank`)] },
};
