import { friendlyFormatIBAN } from 'ibantools';
import { useTranslation } from 'react-i18next';
import { isUnpaid, sideOf } from '#domain/documents.js';
import { Card, copy, KeyValue, MenuRow, Notice, Section, Text } from '@/components';
import { useFormat } from '@/store';
import { openReadable, useReceived } from './queries';

function useStated(document) {
  const { data } = useReceived(sideOf(document) === 'purchases' && !document.isExpense ? document.id : null);
  return data?.isEInvoice ? data : null;
}

export function ReceivedNotices({ document }) {
  const [{ t }, { money }, stated] = [useTranslation('eInvoices'), useFormat(), useStated(document)];
  if (!stated || document.type !== 'purchaseInvoice') return null;
  const { accountChange, prepaid, currency, replaces } = stated;
  const isDraft = document.status === 'draft';
  const accounts = accountChange && {
    account: friendlyFormatIBAN(accountChange.account),
    former: friendlyFormatIBAN(accountChange.former),
  };
  return (
    <>
      {accounts && (isDraft || isUnpaid(document)) ? (
        <Notice tone="bad" title={t('received.newAccount')} message={t('received.newAccountHelp', accounts)} />
      ) : null}
      {replaces && document.status !== 'void' ? (
        <Notice tone="waiting" message={t('received.replaces', { number: replaces.number })} />
      ) : null}
      {prepaid > 0 && isDraft ? (
        <Notice tone="info" message={t('received.prepaid', { amount: money(prepaid, currency) })} />
      ) : null}
    </>
  );
}

export function ReceivedSection({ document }) {
  const [{ t }, stated] = [useTranslation('eInvoices'), useStated(document)];
  if (!stated) return null;
  const { accounts, bic, payee, reference, terms, earlier, isDirectDebit } = stated;
  const hasFacts = accounts.length > 0 || payee || reference || terms || earlier || isDirectDebit;
  return (
    <Section title={t('received.title')}>
      {hasFacts ? (
        <Card outlined>
          <KeyValue label={t('received.payee')} value={payee} />
          {accounts.map((account) => (
            <KeyValue
              key={account}
              label={t('country:field.iban')}
              value={friendlyFormatIBAN(account)}
              onPress={() => copy(account)}
            />
          ))}
          <KeyValue label={t('country:field.bic')} value={bic} />
          <KeyValue label={t('received.reference')} value={reference} onPress={() => copy(reference)} />
          <KeyValue label={t('received.earlier')} value={earlier} />
          {isDirectDebit ? <Text variant="detail">{t('received.directDebit')}</Text> : null}
          {terms ? <Text variant="detail">{terms}</Text> : null}
        </Card>
      ) : null}
      <MenuRow writes icon="reader-outline" label={t('received.read')} onPress={() => openReadable(document)} />
    </Section>
  );
}
