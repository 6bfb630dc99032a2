import { useTranslation } from 'react-i18next';
import { FORMAT_NAMES, issuedFormatOf } from '#domain/eInvoices.js';
import { MenuRow } from '@/components';
import { shareEInvoice } from './queries';

export function IssuedAs({ document }) {
  const { t } = useTranslation('eInvoices');
  const format = issuedFormatOf(document);
  if (!format) return null;
  return (
    <MenuRow
      writes
      icon="code-slash-outline"
      label={t('saveXml')}
      detail={FORMAT_NAMES[format]}
      onPress={() => shareEInvoice(document, format)}
    />
  );
}
