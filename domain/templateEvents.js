// Every email and notification that the server writes. Each may also use {{workspace.name}}.
// The default wording is in the server's strings, at `<strings>:templates.<event>.subject` and `.body`.
// The title in the Templates list is at `.name` beside them.
const event = (kind) => (strings, placeholders, options) => ({
  kind,
  strings,
  placeholders: [...placeholders.split(/\s+/).filter(Boolean), 'workspace.name'],
  ...options,
});
const email = event('email');
const notification = event('notification');

// `secret` wording holds a code, and is wiped from the outbox once it has left.
// `needs` names the placeholder without which the message is of no use.
// `fixed` wording belongs to the server: no workspace may change it.
export const TEMPLATE_EVENTS = {
  invoiceSent: email(
    'mail',
    'client.name invoice.number invoice.total invoice.balance invoice.issueDate invoice.dueDate invoice.link invoice.replacement',
  ),
  proposalSent: email(
    'mail',
    'client.name proposal.number proposal.total proposal.expiryDate proposal.link proposal.replacement',
  ),
  documentSent: email(
    'mail',
    'client.name document.type document.number document.total document.link document.replacement',
  ),
  statementSent: email('mail', 'client.name statement.balance statement.date'),
  reminderUpcoming: email('mail', 'client.name reminder.invoices reminder.total'),
  reminderOverdue: email('mail', 'client.name reminder.invoices reminder.total'),
  reminderFirm: email('mail', 'client.name reminder.invoices reminder.total'),
  reminderFinal: email('mail', 'client.name reminder.invoices reminder.total'),
  staffInvite: email('mail', 'sender.name invite.code invite.link', { secret: true, needs: 'invite.link' }),
  portalInvite: email('mail', 'sender.name invite.code invite.link', { secret: true, needs: 'invite.link' }),
  passwordReset: email('mail', 'reset.link', { secret: true, fixed: true }),
  lateFeeDrafted: notification('mail', 'client.name'),
  depositDrafted: notification('mail', 'client.name'),
  mailFailed: notification('mail', 'mail.to mail.subject'),
  mailUnconfirmed: notification('mail', 'mail.to mail.subject'),

  // People
  staffJoined: notification('accounts', 'user.name user.email role.name'),
  portalJoined: notification('accounts', 'user.name user.email client.name'),
  bankDetailsChanged: email('accounts', 'user.name user.email', { fixed: true }),
  paymentKeysChanged: email('accounts', 'user.name user.email provider.name', { fixed: true }),

  // Payments
  paymentReceipt: email('payments', 'client.name payment.amount payment.date payment.method payment.invoices'),
  paymentReceived: notification('payments', 'client.name invoice.number invoice.balance payment.amount'),
  paymentFailed: notification('payments', 'client.name invoice.number invoice.balance payment.amount'),
  overpaid: notification('payments', 'client.name invoice.number invoice.balance payment.amount'),
  chargedBack: notification('payments', 'client.name invoice.number invoice.balance payment.amount'),
  refundFailed: notification('payments', 'client.name invoice.number invoice.balance payment.amount'),
  unrecovered: notification('payments', 'client.name invoice.number invoice.balance payment.amount'),
  foreignCurrency: notification('payments', 'client.name invoice.number invoice.balance payment.amount'),
  providerRefused: notification('payments', 'client.name invoice.number invoice.balance payment.amount'),
  unconfirmed: notification('payments', 'client.name invoice.number invoice.balance payment.amount'),

  // Recurring invoices
  recurringDrafted: notification('documents', 'client.name invoice.number invoice.total'),
  recurringNotEmailed: notification('documents', 'client.name invoice.number invoice.total'),
  recurringFailed: notification('documents', 'client.name schedule.date schedule.problem'),

  // Proposals
  proposalConfirmed: email('proposals', 'client.name proposal.number proposal.total proposal.answeredBy proposal.link'),
  proposalConfirmedWithDeposit: email(
    'proposals',
    'client.name proposal.number proposal.total proposal.answeredBy invoice.number invoice.balance invoice.link',
  ),
  proposalExpiring: email('proposals', 'client.name proposal.number proposal.total proposal.expiryDate proposal.link'),
  documentIssued: notification('proposals', 'client.name document.type document.number document.total'),
  documentViewed: notification('proposals', 'client.name document.type document.number document.total'),
  proposalAccepted: notification('proposals', 'client.name proposal.number proposal.total proposal.answeredBy'),
  proposalDeclined: notification('proposals', 'client.name proposal.number proposal.answeredBy proposal.reason'),

  // Clients and inquiries
  inquiryReply: email('crm', 'sender.name inquiry.subject reply.body user.name', { needs: 'reply.body' }),
  inquiryReceived: notification('crm', 'sender.name inquiry.subject'),
  inquiryAssigned: notification('crm', 'sender.name inquiry.subject'),
  inquiryAnswered: notification('crm', 'inquiry.subject reply.body'),
  followUpAssigned: notification('crm', 'client.name followUp.note followUp.date'),
  followUpDue: notification('crm', 'client.name followUp.note'),
  promiseBroken: notification('crm', 'client.name followUp.note'),

  // Incoming mail
  answerReceived: notification('incomingMail', 'sender.name mail.subject'),
  billReceived: notification('incomingMail', 'sender.name mail.subject'),
  billNeedsRate: notification('incomingMail', 'sender.name mail.subject'),
  mailPassedOver: notification('incomingMail', ''),
  readingStopped: notification('incomingMail', ''),

  // Webhooks
  webhookFailed: notification('webhooks', 'webhook.host'),

  // Helpdesk
  ticketOpened: notification('helpdesk', 'client.name ticket.subject'),
  ticketAssigned: notification('helpdesk', 'ticket.subject'),
  ticketReplied: notification('helpdesk', 'sender.name ticket.subject reply.body'),
  ticketOpenedFor: notification('helpdesk', 'ticket.subject'),
  ticketResolved: notification('helpdesk', 'ticket.subject'),
  ticketReplyMail: email('helpdesk', 'client.name sender.name ticket.subject reply.body', { needs: 'reply.body' }),
  ticketAnswered: notification('helpdesk', 'sender.name ticket.subject reply.body'),
};
