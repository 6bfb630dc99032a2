import { useTranslation } from 'react-i18next';
import { addDays, formatDate } from '#domain/dates.js';
import { formatMoney } from '#domain/money.js';
import { renderTemplate } from '#domain/templates.js';
import { Card, Divider, Section, Text } from '@/components';
import { useStringsIn } from '@/config/i18n';
import { useFormat, useMe } from '@/store';

const SAMPLE_LINK = 'https://example.com/sample';

// A placeholder's last word says what kind of sample it takes. Any other gets a line of sample text.
function useSampleValues({ event, language, placeholders }) {
  const t = useStringsIn(language, 'templates');
  const [{ workspace }, { today }] = [useMe(), useFormat()];
  const money = formatMoney(125_000, workspace.currency, language);
  const date = formatDate(addDays(today(), 14), language);
  const [type, number] = event === 'documentSent' ? ['salesReturn', 'CN-0042'] : ['salesInvoice', 'INV-0042'];
  const samples = [
    [/^workspace\.name$/, workspace.name],
    [/(name|By)$/, t('sample.name')],
    [/total|balance|amount/, money],
    [/date$/i, date],
    [/link$/, SAMPLE_LINK],
    [/^proposal\.number/, 'PRO-0042'],
    [/number$/, number],
    [/type$/, t(`terms:type.${type}`)],
    [/email$/, 'sample@example.com'],
    [/code$/, 'ABCD-EFGH-JKMN'],
    [/invoices$/, `INV-0042: ${money}, ${date}\n${SAMPLE_LINK}`],
  ];
  const values = {};
  for (const name of placeholders) {
    const [group, field] = name.split('.');
    values[group] = {
      ...values[group],
      [field]: samples.find(([pattern]) => pattern.test(name))?.[1] ?? t('sample.text'),
    };
  }
  return values;
}

export const useSampleOf = (template, wording = template) => renderTemplate(wording, useSampleValues(template));

export function Preview({ template, wording }) {
  const { t } = useTranslation('templates');
  const { subject, body } = useSampleOf(template, wording);
  return (
    <Section title={t('preview')}>
      <Card outlined className="gap-3">
        <Text variant="strong">{subject}</Text>
        <Divider />
        <Text>{body}</Text>
      </Card>
    </Section>
  );
}
