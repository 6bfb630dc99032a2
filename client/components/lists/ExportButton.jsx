import { useTranslation } from 'react-i18next';
import { decimalMarkOf } from '#domain/numbers.js';
import { exportFile } from '@/api';
import { useFormat } from '@/store';
import { IconButton } from '../Button';

// Exports every page of a usePagedList query, with its filters, spelt for this device's spreadsheets.
export function ExportButton({ query: { source, items }, ...button }) {
  const { t } = useTranslation();
  const { locale, today } = useFormat();
  if (!source?.url) return null;
  const name = `${source.url.split('/').at(-1)} ${today()}.csv`;
  const params = { ...source.params, format: 'csv', decimalMark: decimalMarkOf(locale) };
  return (
    <IconButton
      icon="download-outline"
      label={t('exportCsv')}
      writes
      disabled={!items?.length}
      onPress={() => exportFile(source.url, name, params)}
      {...button}
    />
  );
}
