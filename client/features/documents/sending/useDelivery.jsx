import { useTranslation } from 'react-i18next';
import { isIssued } from '#domain/documents.js';
import { modalClosed, useSheet } from '@/components';
import { useSharing } from '@/features/delivery/useSharing';
import { showError, toast } from '@/store';
import { SendSheet } from './SendSheet';

// `askHow({ type, partyId })` answers how the draft is to go out, or null. `finish` does what is left once it is issued.
export function useDelivery() {
  const { t } = useTranslation('documents');
  const [{ show, hide, value: asked }, share] = [useSheet(), useSharing()];

  async function answer(how) {
    hide();
    await modalClosed();
    asked.resolve(how);
  }
  const askHow = async (draft) =>
    draft.type === 'purchaseInvoice' ? {} : new Promise((resolve) => show({ draft, resolve }));

  async function finish(document, how) {
    if (!isIssued(document) || document.type === 'purchaseInvoice') return;
    toast(t(how.email ? 'sending.emailed' : 'sending.issued', document));
    if (how.share) await share[how.share](document).catch(showError);
  }
  return {
    askHow,
    finish,
    sheet: asked ? <SendSheet draft={asked.draft} onChoose={answer} onClose={() => answer(null)} /> : null,
  };
}
