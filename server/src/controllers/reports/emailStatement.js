import { billingAddressesOf, formatsIn } from '../invoicing/index.js';
import { compose, presentMail, sendMail } from '../notifications/index.js';
import { salesStatementPdf } from './pdf.js';
import { closingText, wholeStatementOf } from './statement.js';

const EVENT = 'statementSent';

export async function draftStatementEmail(ctx, { partyId, from, to }) {
  const report = await wholeStatementOf(ctx, { partyId, from, to, limit: 1 });
  const { party } = report;
  const language = party.language ?? ctx.workspace.defaultLanguage;
  const { date } = formatsIn(ctx, language);
  const statement = {
    balance: closingText(report, language, ctx.workspace.currency),
    date: date(to && to < ctx.today ? to : ctx.today),
  };
  const wording = await compose(ctx, { event: EVENT, language, values: { client: { name: party.name }, statement } });
  return { ...wording, language, party, to: billingAddressesOf(party) };
}

export async function emailStatement(ctx, { partyId, period, to, subject, body }) {
  const draft = await draftStatementEmail(ctx, { partyId, ...period });
  const mail = await sendMail(ctx, {
    to: to ?? draft.to,
    event: EVENT,
    language: draft.language,
    wording: { subject: subject || draft.subject, body: body || draft.body },
    attachments: [{ kind: 'statement', ...period }],
    recordId: partyId,
    link: `/reports/statement?partyId=${partyId}`,
  });
  ctx.audit('email', 'client', draft.party);
  return presentMail(mail);
}

// The client is the mail's record, which a merge repoints.
export const attachStatement = (ctx, { from, to }, { recordId }) =>
  salesStatementPdf(ctx, { partyId: recordId, from, to });
