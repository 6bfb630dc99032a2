import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Amount,
  Badge,
  Button,
  Card,
  confirm,
  IconButton,
  ListScreen,
  shareOrCopy,
  Text,
  Touchable,
  useSheet,
} from '@/components';
import { InCurrency, useCan, useFormat } from '@/store';
import { ApplyCreditSheet } from '../ApplyCreditSheet';
import { useDismissProblem, useInvoiceAction, useProblems } from '../queries';
import { RecordPaymentSheet } from '../RecordPaymentSheet';
import { CreditRefundSheet, PaymentRefundSheet } from '../refundSheets';

// What puts each kind right, the likeliest first.
const FIXES = {
  overpaid: ['refund', 'apply'],
  paymentFailed: ['askAgain', 'record'],
  chargedBack: ['askAgain', 'record'],
  refundFailed: ['refundAgain'],
  unrecovered: ['bill'],
  foreignCurrency: ['record'],
  providerRefused: ['connection'],
  unconfirmed: ['connection', 'record'],
};
const AREAS = { connection: 'settings' };
const NEEDS = { refund: 'delete', refundAgain: 'delete', bill: 'create' };
const NEED_A_BALANCE = ['askAgain', 'record'];

function FixSheet({ fix, problem, onClose }) {
  const { partyId, paymentId, amount, documentId, number, balance } = problem;
  if (fix === 'record')
    return <RecordPaymentSheet open invoice={{ id: documentId, number, balance }} onClose={onClose} />;
  if (fix === 'apply') return <ApplyCreditSheet partyId={partyId} onClose={onClose} />;
  const RefundSheet =
    fix === 'refund' || problem.refundKind === 'creditRefund' ? CreditRefundSheet : PaymentRefundSheet;
  return <RefundSheet {...{ partyId, paymentId, amount, onClose }} handFirst={fix === 'refundAgain'} />;
}

function Problem({ problem, openFix }) {
  const { t } = useTranslation('payments');
  const [can, { instant }, act, dismiss] = [useCan(), useFormat(), useInvoiceAction(), useDismissProblem()];
  const { id, kind, number, documentId, partyId } = problem;
  const provider = problem.method && t(`terms:method.${problem.method}`);
  const fixes = FIXES[kind].filter(
    (fix) => can(AREAS[fix] ?? 'invoices', NEEDS[fix] ?? 'edit') && (problem.unpaid || !NEED_A_BALANCE.includes(fix)),
  );

  function pressOf(fix) {
    if (fix === 'connection') return { href: '/settings/payments' };
    if (fix === 'bill') return { href: `/documents/new?type=salesInvoice&partyId=${partyId}` };
    if (fix === 'askAgain') return { onPress: async () => shareOrCopy((await act.run(documentId, 'share-link')).url) };
    return { onPress: () => openFix({ fix, problem }) };
  }
  const askToDismiss = () =>
    confirm({
      title: t('attention.dismissTitle'),
      message: t('attention.dismissHelp'),
      confirmLabel: t('attention.dismiss'),
      onConfirm: () => dismiss.run(id),
    });

  return (
    <Card className="gap-3">
      <Touchable wide href={`/documents/${documentId}`} className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-2 pr-9">
          <Badge label={t(`attention.kind.${kind}`)} tone={kind === 'overpaid' ? 'waiting' : 'bad'} />
          <Amount value={problem.amount} currency={problem.currency} />
        </View>
        <Text variant="strong">{problem.partyName}</Text>
        <Text variant="detail" tone="body">
          {`${t(`attention.help.${kind}`, { number, provider })} ${problem.note}`.trim()}
        </Text>
        <Text variant="caption">{[instant(problem.createdAt), provider].filter(Boolean).join(' · ')}</Text>
      </Touchable>
      <View className="flex-row flex-wrap gap-2">
        {fixes.map((fix, index) => (
          <Button
            key={fix}
            small
            writes
            className="grow"
            variant={index ? 'outline' : 'primary'}
            title={t(`attention.fix.${fix}`)}
            {...pressOf(fix)}
          />
        ))}
      </View>
      {can('invoices', 'edit') ? (
        <IconButton
          writes
          icon="close"
          tone="muted"
          className="absolute right-1 top-1.5"
          label={t('attention.dismiss')}
          onPress={askToDismiss}
        />
      ) : null}
    </Card>
  );
}

export function AttentionScreen() {
  const { t } = useTranslation('payments');
  const fixing = useSheet();
  return (
    <ListScreen
      cards
      title={t('attention.title')}
      query={useProblems()}
      exportable={false}
      empty={{ icon: 'checkmark-circle-outline', title: t('attention.empty'), message: t('attention.emptyHelp') }}
      renderItem={(problem) => <Problem problem={problem} openFix={fixing.show} />}
    >
      {fixing.value ? (
        <InCurrency currency={fixing.value.problem.currency}>
          <FixSheet {...fixing.value} onClose={fixing.hide} />
        </InCurrency>
      ) : null}
    </ListScreen>
  );
}
