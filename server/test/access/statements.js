import { importStatement, linesOf, statementOf } from '../support/statements.js';

export async function seed(owner) {
  const [stated, spare] = [
    await owner.post('/bank-accounts', { name: 'Stated' }),
    await owner.post('/bank-accounts', { name: 'Card' }),
  ];
  const lines = [100, 200].map((amount) => ({ date: '2027-01-05', amount, text: 'Deposit' }));
  await importStatement(owner, stated, statementOf(lines));
  const [openLine, explainedLine] = await linesOf(owner, stated);
  await owner.post(`/bank-lines/${explainedLine.id}/confirm`, { kind: 'other', otherKind: 'ownerDeposit' });
  return { stated, openLine, explainedLine, statement: await importStatement(owner, spare, statementOf(lines)) };
}

const account = (it) => ({ id: it.stated.id });

export const routes = {
  'POST /bank-accounts/:id/statements': ['banking:create'],
  'GET /bank-accounts/:id/statements': ['banking:view', account],
  'POST /bank-statements/:id/undo': ['banking:delete', (it) => ({ id: it.statement.id })],
  'GET /bank-accounts/:id/standing': ['banking:view', account],
  'GET /bank-accounts/:id/lines': ['banking:view', (it) => ({ ...account(it), q: 'dep', from: '2027-01-01' })],
  'POST /bank-accounts/:id/confirm-sure': ['banking:edit', account],
  'GET /bank-lines/:id': ['banking:view', (it) => ({ id: it.openLine.id })],
  'GET /bank-lines/:id/recorded': ['banking:view', (it) => ({ id: it.openLine.id })],
  'POST /bank-lines/:id/confirm': [
    'banking:edit',
    (it) => ({ id: it.openLine.id, kind: 'other', otherKind: 'ownerDeposit' }),
  ],
  'POST /bank-lines/:id/undo': ['banking:edit', (it) => ({ id: it.explainedLine.id })],
};
