// Below every reading that can be sure, by more than the lead that it needs.
const SCORE = 3;

// Money from a client who owes nothing may be paid ahead. `prepayerIds` are the clients who can hold it as credit.
export function advanceReader(prepayerIds, invoices) {
  const owing = new Set(invoices.filter(({ side }) => side === 'sales').map(({ partyId }) => partyId));
  return ({ line, payers }) =>
    payers.knownIds
      .filter((id) => line.amount > 0 && prepayerIds.has(id) && !owing.has(id))
      .map((partyId) => ({
        ...{ kind: 'invoices', partyId, rest: line.amount, score: SCORE },
        reasons: [payers.of(partyId).reason, 'owesNothing'],
      }));
}
