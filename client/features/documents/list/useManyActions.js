import { useTranslation } from 'react-i18next';
import { areaOf } from '#domain/documents.js';
import { SEND_QUESTIONS } from '#domain/sending.js';
import { ONE_OF_MANY } from '@/components';
import { useCan, useFormat, useMe } from '@/store';
import { downloadPdfs, useDocumentAction } from '../queries';

export function useManyActions() {
  const { t } = useTranslation('documents');
  const [can, { mailAvailable }, { today }, action] = [useCan(), useMe(), useFormat(), useDocumentAction(ONE_OF_MANY)];
  const how = mailAvailable ? 'send' : 'issue';

  // A draft that sending would ask about stays a draft, to be sent by itself.
  async function send({ id, version, type }) {
    const email = mailAvailable && type !== 'purchaseInvoice' ? {} : undefined;
    const { question, warnings } = await action.run(id, 'send', { version, email, askAbout: SEND_QUESTIONS });
    if (question === 'warnings') return { whyNot: warnings.map(({ message }) => message).join(' ') };
    return { whyNot: question && t(`many.asks.${question}`, { defaultValue: t('many.asks.other') }) };
  }
  return {
    send: {
      icon: 'paper-plane-outline',
      label: t(`many.${how}`),
      whyNot: (it) => (it.status === 'draft' ? !can(areaOf(it), 'edit') && t('notAllowed') : t('many.notDraft')),
      question: (rows) => t(`many.${how}Question`, { count: rows.length }),
      each: send,
    },
    pdfs: { icon: 'document-outline', label: t('many.pdfs'), all: (rows) => downloadPdfs(rows, `PDF ${today()}.zip`) },
  };
}
