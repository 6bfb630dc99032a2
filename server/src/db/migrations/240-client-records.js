import { sql } from 'kysely';

async function latestRevisionOf(db, id) {
  const proposal = await db.selectFrom('documents').selectAll().where('id', '=', id).executeTakeFirst();
  return proposal?.supersededById ? latestRevisionOf(db, proposal.supersededById) : proposal;
}

// Outcomes that came from an answer which was another client's, was voided, or has been followed by a new offer.
async function clearStaleOutcomes(db) {
  const decided = db.selectFrom('inquiries').select(['id', 'clientId', 'proposalId', 'outcome']);
  const inquiries = await decided.where('outcome', 'in', ['won', 'lost']).where('proposalId', 'is not', null).execute();
  for (const { id, clientId, proposalId, outcome } of inquiries) {
    const { status, partyId, answeredAt, revision } = (await latestRevisionOf(db, proposalId)) ?? {};
    const isUndone = outcome === 'won' ? status === 'void' && answeredAt : status === 'sent' && revision > 1;
    if (!isUndone && !(answeredAt && partyId !== clientId)) continue;
    await db.updateTable('inquiries').set({ outcome: null, lostReason: '' }).where('id', '=', id).execute();
  }
}

const PRESENT_NAME = sql`(select "sortName" from clients
  where clients.id = documents."partyId" and clients."workspaceId" = documents."workspaceId"
    and clients.name <> documents."partyName")`;

// One dated before the invoice's own day did come first.
const FIRST_PAYMENT = sql`(select min(paid.at) from "documentEvents" paid
  join documents on documents.id = paid."documentId" and documents."workspaceId" = paid."workspaceId"
  where paid."documentId" = "documentEvents"."documentId" and paid.kind = 'payment'
    and paid.at >= documents."issueDate")`;

export async function up({ db, index }) {
  await index('documents', ['partyId', 'workspaceId', 'issueDate', 'id'], {
    name: 'imported_of_party',
    where: 'imported',
  });
  await clearStaleOutcomes(db);
  await sql`update documents set "searchText" = "searchText" || ' ' || ${PRESENT_NAME}
    where ${PRESENT_NAME} is not null`.execute(db);
  await sql`update "documentEvents" set at = ${FIRST_PAYMENT} where kind = 'sent' and at > ${FIRST_PAYMENT}`.execute(
    db,
  );
  await sql`delete from "followUps" where reason = 'brokenPromise'
    and "interactionId" not in (select id from interactions where "promiseStatus" = 'broken')`.execute(db);
}
