import { useTranslation } from 'react-i18next';
import { isIssued, isReturn, sideOf } from '#domain/documents.js';
import { Notice } from '@/components';
import { useCan } from '@/store';

// A return with no invoice lowers no balance, so this says where its money went.
export function CreditNotice({ document }) {
  const { t } = useTranslation('documents');
  const can = useCan();
  if (!isReturn(document) || document.sourceDocId || !isIssued(document)) return null;
  return (
    <Notice
      tone="info"
      message={t(`return.becameCredit.${sideOf(document)}`, { name: document.partyName })}
      action={can('crm') ? { label: t('return.seeCredit'), href: `/clients/${document.partyId}?tab=info` } : undefined}
    />
  );
}
