import { useTranslation } from 'react-i18next';
import { isUnpaid } from '#domain/documents.js';
import { instalmentRows } from '#domain/instalments.js';
import { Card, KeyValue, Section } from '@/components';
import { useFormat } from '@/store';

export function Instalments({ document }) {
  const [{ t }, { money, date, today }] = [useTranslation(), useFormat()];
  const { instalments } = document;
  if (!instalments?.length || !isUnpaid(document)) return null;
  const isLate = ({ open, dueDate }) => open > 0 && dueDate < today();
  return (
    <Section title={t('terms:instalment.title')}>
      <Card>
        {instalmentRows(instalments, { t, money, date }).map(([label, value], index) => (
          <KeyValue key={label} {...{ label, value }} tone={isLate(instalments[index]) ? 'bad' : undefined} />
        ))}
      </Card>
    </Section>
  );
}
