import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isUnpaid } from '#domain/documents.js';
import { comesAsXml } from '#domain/eInvoices.js';
import { standingWordingOf, titleOf } from '#domain/letterhead.js';
import { whyClosed } from '#domain/proposals.js';
import {
  Amount,
  Button,
  Card,
  Divider,
  IconButton,
  Notice,
  QueryScreen,
  Screen,
  Section,
  Text,
  useSheet,
} from '@/components';
import { Facts } from '@/features/documents/detail/Summary';
import { Addresses, SmallPrint } from '@/features/documents/letterhead/Letterhead';
import { LinesCard, Note } from '@/features/documents/Lines';
import { Settlement } from '@/features/documents/Settlement';
import { Terms } from '@/features/proposals/ProposalStory';
import { Instalments } from '@/features/instalments/Instalments';
import { InCurrency, useFormat } from '@/store';
import { MyAnswer } from './MyAnswer';
import { MyBadge, MyDocumentRow } from './MyDocumentRow';
import { Instructions, PaySheet, PendingNotice } from './PaySheet';
import { myFileUrl, openMyEInvoice, openMyPdf, refreshAll, useMyDocument } from './queries';
import { ReceiptRow } from './ReceiptsScreen';

const CLOSED_TONES = { accepted: 'good', declined: 'bad', expired: 'waiting', superseded: 'waiting' };

function Headline({ document }) {
  const { t } = useTranslation('documents');
  const isOwed = isUnpaid(document);
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="detail">{t(isOwed ? 'balanceDue' : 'total')}</Text>
        <MyBadge document={document} />
      </View>
      <Amount variant="figure" value={isOwed ? document.balance : document.total} />
      <Divider />
      <Facts document={document} />
    </Card>
  );
}

function Rows({ title, records, draw }) {
  return records.length ? <Section title={title}>{records.map(draw)}</Section> : null;
}

function Detail({ document }) {
  const { t } = useTranslation('portal');
  const [{ today }, paying] = [useFormat(), useSheet()];
  const isProposal = document.type === 'proposal';
  const closed = isProposal && whyClosed(document, today());
  const payButton = document.payable ? (
    <Button writes icon="card-outline" title={t('pay.button')} onPress={paying.show} />
  ) : null;
  return (
    <Screen
      title={document.number}
      subtitle={document.isDeposit ? t('deposit') : titleOf(document, document.parties.firm, t)}
      actions={<IconButton writes icon="download-outline" label={t('pdf')} onPress={() => openMyPdf(document)} />}
      footer={isProposal && !closed ? <MyAnswer proposal={document} /> : payButton}
      onRefresh={refreshAll}
    >
      <Headline document={document} />
      {closed ? (
        <Notice tone={CLOSED_TONES[closed]} message={t(`closed.${closed}`, { name: document.answeredBy })} />
      ) : null}
      {document.type === 'salesInvoice' && document.status === 'void' ? <Notice message={t('voided')} /> : null}
      <PendingNotice invoice={document} />
      <Rows
        title={t('documents:related')}
        records={document.followers}
        draw={(it) => <MyDocumentRow key={it.id} document={it} />}
      />
      <Note label={t('proposals:introduction')} text={document.introduction} />
      <LinesCard document={document}>
        <Settlement document={document} />
      </LinesCard>
      <SmallPrint text={standingWordingOf(document, document.parties.firm)} />
      <Note label={t('documents:notes')} text={document.notes} />
      {isProposal ? <Terms proposal={document} urlOf={({ id }) => myFileUrl(document, id)} /> : null}
      <Instalments document={document} />
      {document.payable ? <Instructions invoice={document} /> : null}
      <Rows
        title={t('payments')}
        records={document.payments}
        draw={(it) => <ReceiptRow key={it.id} payment={it} number={document.number} />}
      />
      {comesAsXml(document) ? (
        <Button
          writes
          variant="secondary"
          icon="code-slash-outline"
          title={t('eInvoices:saveXml')}
          onPress={() => openMyEInvoice(document)}
        />
      ) : null}
      <Card outlined className="gap-3">
        <Addresses type={document.type} {...document.parties} />
        <SmallPrint text={document.footer} />
      </Card>
      {paying.props.open ? <PaySheet id={document.id} onClose={paying.hide} /> : null}
    </Screen>
  );
}

export function MyDocumentScreen() {
  const { t } = useTranslation('documents');
  return (
    <QueryScreen query={useMyDocument(useLocalSearchParams().id)} title={t('document')}>
      {(document) => (
        <InCurrency currency={document.currency}>
          <Detail key={document.id} document={document} />
        </InCurrency>
      )}
    </QueryScreen>
  );
}
