import { useTranslation } from 'react-i18next';
import { addDays, daysBetween } from '#domain/dates.js';
import { SEND_QUESTIONS } from '#domain/sending.js';
import { confirm } from '@/components';
import { useDateQuestions } from '@/features/dates/useDateQuestions';
import { showError, toast } from '@/store';
import { useDocumentAction, useSaveDocument } from '../queries';
import { useDetailsQuestion } from './useDetailsQuestion';
import { useWarehouseQuestion } from './useWarehouseQuestion';

export const sendLabelOf = ({ type }) => (type === 'purchaseInvoice' ? 'markReceived' : 'send');

// Sending is one call, which may also save. The server issues the draft, or answers with a question for the user.
export function useSending() {
  const { t } = useTranslation('documents');
  const [action, saveDocument] = [useDocumentAction({ warn: false }), useSaveDocument()];
  const [{ askWarehouse, sheet }, { askIssueDate }] = [useWarehouseQuestion(), useDateQuestions()];

  const details = useDetailsQuestion();

  // Each answers with what the user chose, or with nothing if she backs out.
  const questions = {
    async warehouse() {
      const warehouseId = await askWarehouse();
      return warehouseId && { choice: { warehouseId } };
    },
    async details(draft, version) {
      const saved = await details.askDetails({ ...draft, version });
      return saved && { version: saved.version };
    },
    async earlierMonth(draft) {
      const issueDate = await askIssueDate(draft);
      if (!issueDate) return null;
      // The due date moves along, so that the payment terms stay.
      const dueDate = addDays(issueDate, daysBetween(draft.issueDate, draft.dueDate));
      return issueDate === draft.issueDate ? {} : { dates: { issueDate, dueDate } };
    },
    async warnings({ warnings }) {
      const message = warnings.map((warning) => warning.message).join('\n\n');
      return (await confirm({ title: t('sending.warningTitle'), message, confirmLabel: t('sending.anyway') })) && {};
    },
  };

  // `seen` is the version that the user has seen, so that a colleague's change meanwhile is not sent unread.
  async function followUp(document, seen, asked) {
    const { id, question } = document;
    if (!question) {
      if (document.type === 'purchaseInvoice') toast(t('sending.received', document));
      return document;
    }
    const reply = await questions[question](document, seen);
    if (!reply) return document;
    const send = { ...asked, ...reply.choice, askAbout: asked.askAbout.filter((other) => other !== question) };
    const version = reply.version ?? seen;
    if (!reply.dates) return followUp(await action.run(id, 'send', { ...send, version }), version, send);
    const redated = await saveDocument.run({ id, version, ...reply.dates, send });
    return followUp(redated, redated.version, send);
  }

  // `call(send)` is the first request, whose failure is the caller's. Answers the document, issued or still a draft.
  async function sendWith(call, { email, applyCredit }, seenVersion) {
    const send = { askAbout: SEND_QUESTIONS, email, applyCredit };
    const document = await call(send);
    return followUp(document, seenVersion ?? document.version, send).catch((error) => {
      showError(error);
      return document;
    });
  }

  const sendDraft = ({ id, version }, how) =>
    sendWith((send) => action.run(id, 'send', { ...send, version }), how, version);
  return {
    sendWith,
    sendDraft,
    sheet: (
      <>
        {sheet}
        {details.sheet}
      </>
    ),
  };
}
