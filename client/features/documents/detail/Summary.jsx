import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isReturn, isUnpaid, sideOf } from '#domain/documents.js';
import { serviceFact } from '#domain/letterhead.js';
import { Amount, Avatar, Card, Divider, Icon, KeyValue, Text, Touchable } from '@/components';
import { DocumentWorth } from '@/features/currencies/facts';
import { useCan, useFormat } from '@/store';
import { OverdueBadge, StatusBadge } from '../StatusBadge';

export const dueLabelOf = ({ type, instalments }) =>
  type === 'proposal' ? 'validUntil' : instalments?.length ? 'terms:instalment.due' : 'dueDate';

function Party({ document }) {
  const mayOpen = useCan()('crm');
  const { company, email } = document.parties?.party ?? {};
  const Frame = mayOpen ? Touchable : View;
  return (
    <Frame
      {...(mayOpen && { wide: true, href: `/clients/${document.partyId}` })}
      className="min-h-11 flex-row items-center gap-3"
    >
      <Avatar name={document.partyName} />
      <View className="flex-1">
        <Text variant="strong">{document.partyName}</Text>
        {company || email ? (
          <Text variant="detail" numberOfLines={1}>
            {company || email}
          </Text>
        ) : null}
      </View>
      {mayOpen ? <Icon name="chevron-forward" size={18} /> : null}
    </Frame>
  );
}

// Dates and references, shared with the editor's preview.
export function Facts({ document }) {
  const { t } = useTranslation('documents');
  const { date } = useFormat();
  const [serviceLabel, service] = serviceFact(document, { t, date }) ?? [];
  return (
    <View>
      <KeyValue label={t('issueDate')} value={date(document.issueDate || null)} />
      {isReturn(document) ? null : <KeyValue label={t(dueLabelOf(document))} value={date(document.dueDate || null)} />}
      <KeyValue label={serviceLabel} value={service} />
      <KeyValue label={t('letterhead:deliveryAddress')} value={document.deliveryAddress} />
      <KeyValue label={t('supplierNumber')} value={document.supplierNumber} />
      <KeyValue label={t(`orderReference.${sideOf(document)}`)} value={document.orderReference} />
    </View>
  );
}

export function Summary({ document }) {
  const { t } = useTranslation('documents');
  const isOwed = isUnpaid(document);
  const owedLabel = document.instalments?.length ? 'balanceInParts' : 'balanceDue';
  return (
    <Card className="gap-3">
      <View className="gap-1">
        <View className="flex-row items-end gap-2">
          <Text variant="detail" className="max-w-[60%]">
            {t(isOwed ? owedLabel : 'total')}
          </Text>
          <View className="flex-1 flex-row flex-wrap justify-end gap-x-2 gap-y-1">
            <StatusBadge document={document} />
            <OverdueBadge document={document} />
          </View>
        </View>
        <Amount
          testID="headline"
          variant="figure"
          value={isOwed ? document.balance : document.total}
          className={document.status === 'void' ? 'line-through' : ''}
        />
      </View>
      <Party document={document} />
      <Divider />
      <View>
        <Facts document={document} />
        <DocumentWorth document={document} />
      </View>
    </Card>
  );
}
