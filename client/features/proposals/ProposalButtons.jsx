import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { whyClosed } from '#domain/proposals.js';
import { nameOf } from '#domain/numbering.js';
import { Button, useSheet } from '@/components';
import { useDocumentAction } from '@/features/documents/queries';
import { toast, useCan, useFormat, useMe } from '@/store';
import { AcceptSheet, DeclineSheet } from './AnswerSheets';
import { DepositSheet } from './DepositSheet';
import { useJob } from './queries';

// Runs an action that makes a draft, and opens the draft.
export function useDraftMaker({ id }) {
  const { t } = useTranslation('documents');
  const action = useDocumentAction();
  return async (name, body) => {
    const draft = await action.run(id, name, body);
    if (!draft.warnings) toast(t('draftMade', { number: nameOf(draft, t) }));
    router.push(`/documents/${draft.id}${name === 'revise' ? '/edit' : ''}`);
  };
}

export const ButtonRow = ({ children }) => <View className="flex-row flex-wrap gap-2">{children}</View>;

// An expired proposal can still be marked declined, which records why it was lost. `instead` then replaces acceptance.
function AnswerButtons({ proposal, isExpired, instead }) {
  const { t } = useTranslation('proposals');
  const [action, accepting, declining] = [useDocumentAction(), useSheet(), useSheet()];
  const { mailAvailable } = useMe();
  const answering = (name) => ({
    proposal,
    name: proposal.partyName,
    onSubmit: (answer) => action.run(proposal.id, name, answer),
  });
  return (
    <ButtonRow>
      <Button writes variant="secondary" title={t('markDeclined')} onPress={declining.show} className="grow" />
      {isExpired ? instead : <Button writes title={t('markAccepted')} onPress={accepting.show} className="grow" />}
      <AcceptSheet
        asksToEmail={mailAvailable}
        {...accepting.props}
        {...answering('accept')}
        nameLabel={t('answer.acceptedBy')}
      />
      <DeclineSheet {...declining.props} {...answering('decline')} nameLabel={t('answer.declinedBy')} />
    </ButtonRow>
  );
}

function BillingButtons({ proposal, job }) {
  const { t } = useTranslation('proposals');
  const [can, makeDraft, depositSheet] = [useCan(), useDraftMaker(proposal), useSheet()];
  if (job.invoiceId)
    return (
      <Button
        variant="secondary"
        icon="receipt-outline"
        title={t('openInvoice')}
        href={`/documents/${job.invoiceId}`}
      />
    );
  if (job.converted || !can('invoices', 'create')) return null;
  return (
    <ButtonRow>
      {job.unbilled > 0 ? (
        <Button writes variant="secondary" title={t('deposit.button')} onPress={depositSheet.show} className="grow" />
      ) : null}
      <Button
        writes
        icon="receipt-outline"
        title={t('convert')}
        onPress={() => makeDraft('convert')}
        className="grow"
      />
      <DepositSheet
        {...depositSheet.props}
        proposal={proposal}
        unbilled={job.unbilled}
        onSubmit={(share) => makeDraft('deposit', share)}
      />
    </ButtonRow>
  );
}

export function ProposalButtons({ document }) {
  const { t } = useTranslation('proposals');
  const [can, { today }, job, makeDraft] = [useCan(), useFormat(), useJob(document).data, useDraftMaker(document)];
  if (document.type !== 'proposal') return null;
  const closed = whyClosed(document, today());
  if (closed === 'accepted') return job ? <BillingButtons proposal={document} job={job} /> : null;
  if (!can('proposals', 'edit')) return null;
  if (!closed) return <AnswerButtons proposal={document} />;
  const revise =
    job && !job.draftRevisionId ? (
      <Button writes title={t('revise')} onPress={() => makeDraft('revise')} className="grow" />
    ) : null;
  if (closed === 'expired') return <AnswerButtons isExpired proposal={document} instead={revise} />;
  return closed === 'declined' ? revise : null;
}
