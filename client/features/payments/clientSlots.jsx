import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AREA_OF_SIDE } from '#domain/documents.js';
import { SIDES } from '#domain/schemas/payments.js';
import { Button, Card, KeyValue, Section, useSheet } from '@/components';
import { InCurrency, useCan, useFormat } from '@/store';
import { ApplyCreditSheet } from './ApplyCreditSheet';
import { useCredit } from './queries';
import { CreditRefundSheet } from './refundSheets';
import { RefundRow } from './rows';

const owedOn = (client, side) => (side === 'sales' ? client.balance : client.payable);

function HeldCredit({ client, side }) {
  const { t } = useTranslation('payments');
  const [can, { money }, applying, refunding] = [useCan(), useFormat(), useSheet(), useSheet()];
  const credit = useCredit(client.id, side).data?.credit;
  const may = (action) => can(AREA_OF_SIDE[side], action);
  return (
    <>
      {credit ? (
        <Card className="gap-2">
          <KeyValue strong label={t('credit.held')} value={money(credit)} />
          <View className="flex-row flex-wrap gap-2">
            {may('edit') && owedOn(client, side) > 0 ? (
              <Button small writes className="grow" title={t('credit.apply')} onPress={applying.show} />
            ) : null}
            {may('delete') ? (
              <Button
                small
                writes
                variant="outline"
                className="grow"
                title={t(`credit.refund.${side}`)}
                onPress={refunding.show}
              />
            ) : null}
          </View>
        </Card>
      ) : null}
      {applying.props.open ? <ApplyCreditSheet partyId={client.id} side={side} onClose={applying.hide} /> : null}
      {refunding.props.open ? <CreditRefundSheet partyId={client.id} side={side} onClose={refunding.hide} /> : null}
    </>
  );
}

function Credit({ client, side }) {
  const { t } = useTranslation('payments');
  const { base } = useFormat();
  const { credits = [], refunds = [] } = useCredit(client.id, side).data ?? {};
  if (credits.length === 0 && refunds.length === 0) return null;
  return (
    <Section title={t(`credit.title.${side}`)}>
      {[...new Set([base, ...credits.map(({ currency }) => currency)])].map((currency) => (
        <InCurrency key={currency} currency={currency}>
          <HeldCredit client={client} side={side} />
        </InCurrency>
      ))}
      {refunds.map((refund) => (
        <RefundRow key={refund.id} refund={refund} />
      ))}
    </Section>
  );
}

export function CreditSections({ client }) {
  const can = useCan();
  return SIDES.filter((side) => can(AREA_OF_SIDE[side])).map((side) => (
    <Credit key={side} client={client} side={side} />
  ));
}

export function useClientPaymentActions({ client }) {
  const { t } = useTranslation('payments');
  const can = useCan();
  const recordOn = (side) =>
    (owedOn(client, side) > 0 || (side === 'sales') === (client.kind !== 'supplier')) &&
    can(AREA_OF_SIDE[side], 'edit') && {
      icon: 'cash-outline',
      label: t(`receipt.title.${side}`),
      writes: true,
      onPress: () => router.push(`/payments/new?side=${side}&partyId=${client.id}`),
    };
  const list = (can('invoices') || can('purchases')) && {
    icon: 'list-outline',
    label: t('title'),
    onPress: () => router.push(`/payments?partyId=${client.id}`),
  };
  return { actions: [...SIDES.map(recordOn), list] };
}
