import { useTranslation } from 'react-i18next';
import { decimalMarkOf } from '#domain/numbers.js';
import { exportFile } from '@/api';
import { useFormat } from '@/store';
import { IconButton } from '../Button';

// Exports a usePagedList query with its filters, spelt for this device's spreadsheets: every page, or only `rows`.
export function useExport({ source }) {
  const { locale, today } = useFormat();
  return (rows) =>
    exportFile(source.url, `${source.url.split('/').at(-1)} ${today()}.csv`, {
      ...source.params,
      format: 'csv',
      decimalMark: decimalMarkOf(locale),
      only: rows?.map(({ id }) => id).join(),
    });
}

export function ExportButton({ query, ...button }) {
  const { t } = useTranslation();
  const exportRows = useExport(query);
  if (!query.source?.url) return null;
  return (
    <IconButton
      icon="download-outline"
      label={t('exportCsv')}
      writes
      disabled={!query.items?.length}
      onPress={() => exportRows()}
      {...button}
    />
  );
}
