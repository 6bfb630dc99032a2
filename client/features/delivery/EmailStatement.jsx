import { useTranslation } from 'react-i18next';
import { Button, useSheet } from '@/components';
import { useCan } from '@/store';
import { EmailSheet } from './EmailSheet';

export function EmailStatement({ party, period }) {
  const { t } = useTranslation('delivery');
  const [can, sheet] = [useCan(), useSheet()];
  if (!can('invoices', 'edit')) return null;
  return (
    <>
      <Button writes small variant="outline" icon="mail-outline" title={t('statement.email')} onPress={sheet.show} />
      <EmailSheet
        {...sheet.props}
        path="/reports/statement"
        params={{ partyId: party.id, ...period }}
        input={{ partyId: party.id, period }}
        title={t('statement.email')}
        attached={t('statement.attached')}
      />
    </>
  );
}
