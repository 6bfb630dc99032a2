import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isCalendarDate } from '#domain/dates.js';
import { sideOf } from '#domain/documents.js';
import { ServerImage, Sheet, Text, useForm } from '@/components';
import { useMe } from '@/store';
import { Facts } from '../detail/Summary';
import { LinesCard, Note } from '../Lines';
import { useParty } from '../queries';
import { pricedValues } from './lineValues';

function Address({ label, name, lines }) {
  return (
    <View className="min-w-36 flex-1">
      <Text variant="caption">{label}</Text>
      <Text variant="strong">{name}</Text>
      <Text variant="detail">{lines.filter(Boolean).join('\n')}</Text>
    </View>
  );
}

// What the other party will read, from the form as it stands. Nothing is saved, so no number is used.
export function PreviewSheet({ number, onClose }) {
  const { t } = useTranslation('documents');
  const [{ values }, { workspace }] = [useForm(), useMe()];
  const party = useParty(values.partyId).data ?? {};
  const dateOf = (name) => (isCalendarDate(values[name]) ? values[name] : null);
  const firm = { name: workspace.legalName || workspace.name, lines: [workspace.address, workspace.taxNumber] };
  const other = { name: values.partyName, lines: [party.company, party.address, party.taxNumber] };
  const [from, to] = sideOf(values) === 'sales' ? [firm, other] : [other, firm];
  return (
    <Sheet title={t('preview.title')} onClose={onClose}>
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="stat" tone="accent" className="shrink">
          {[t(`terms:type.${values.type}`), number].filter(Boolean).join(' ')}
        </Text>
        {workspace.logoUrl ? <ServerImage url={workspace.logoUrl} label={firm.name} className="h-12 w-24" /> : null}
      </View>
      <View className="flex-row flex-wrap gap-3">
        <Address label={t('preview.from')} {...from} />
        <Address label={t('preview.to')} {...to} />
      </View>
      <Facts document={{ ...values, issueDate: dateOf('issueDate'), dueDate: dateOf('dueDate') }} />
      {values.introduction ? <Text>{values.introduction}</Text> : null}
      <LinesCard document={{ ...values, ...pricedValues(values) }} />
      <Note label={t('notes')} text={values.notes} />
      <Note label={t('preview.terms')} text={values.terms} />
      {values.type === 'salesInvoice' ? (
        <Note label={t('preview.howToPay')} text={workspace.paymentInstructions} />
      ) : null}
    </Sheet>
  );
}
