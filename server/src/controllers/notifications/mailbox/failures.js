export const answerIn = (error) =>
  (error.response ?? '')
    .replace(/\p{Cc}/gu, ' ')
    .slice(0, 300)
    .toWellFormed();

export const isAboutMessage = (error) => ['EENVELOPE', 'EMESSAGE'].includes(error.code);

// What went wrong with a firm's own mailbox, and the field that can put it right.
export function diagnose(error) {
  if (error.problem) return { reason: error.problem, field: 'smtpHost' };
  if (error.code === 'EAUTH') return { reason: 'signIn', field: 'password' };
  if (isAboutMessage(error)) return { reason: 'refused', field: 'address' };
  if (/certificate/i.test(error.message)) return { reason: 'certificate', field: 'smtpHost' };
  if (error.code === 'ETLS' || /SSL/.test(error.message)) return { reason: 'notEncrypted', field: 'smtpPort' };
  return { reason: error.code === 'EPROTOCOL' ? 'notMail' : 'unreachable', field: 'smtpPort' };
}
