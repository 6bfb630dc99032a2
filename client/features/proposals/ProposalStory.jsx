import { useTranslation } from 'react-i18next';
import { isUnpaid } from '#domain/documents.js';
import { depositAskedFor } from '#domain/pricing/index.js';
import { packagesOf } from '#domain/proposals.js';
import { Card, KeyValue, Notice, Section } from '@/components';
import { Note } from '@/features/documents/Lines';
import { useHistory } from '@/features/documents/queries';
import { useCan, useFormat } from '@/store';
import { FileList } from './Files';
import { PackageTotals } from './Packages';
import { useJob } from './queries';
import { Signed } from './Signature';

const opening = (label, id) => ({ label, href: `/documents/${id}` });

function Answer({ proposal }) {
  const { t } = useTranslation('proposals');
  const { instant } = useFormat();
  const { status, answeredBy: name, answeredVia, answeredAt, declineReason } = proposal;
  if (status !== 'accepted' && status !== 'declined') return null;
  const how = [instant(answeredAt), answeredVia && t(`via.${answeredVia}`)].filter(Boolean).join(' · ');
  const message = [how, declineReason].filter(Boolean).join('\n');
  return (
    <Notice tone={status === 'accepted' ? 'good' : 'bad'} title={t(`story.${status}`, { name })} message={message} />
  );
}

// Acceptance issues the deposit by itself, and getting it paid is the next step.
function UnpaidDeposits({ proposal }) {
  const { t } = useTranslation('proposals');
  const { money } = useFormat();
  const related = useHistory(proposal.id).data?.related ?? [];
  return related
    .filter((invoice) => invoice.isDeposit && isUnpaid(invoice))
    .map(({ id, number, balance }) => (
      <Notice
        key={id}
        tone="waiting"
        icon="hourglass-outline"
        message={t('story.depositDue', { number, amount: money(balance) })}
        action={opening(t('story.openDeposit'), id)}
      />
    ));
}

function JobInvoiceNotice({ invoice }) {
  const { t } = useTranslation('proposals');
  const action = useCan()('proposals') ? opening(t('story.openProposal'), invoice.proposalId) : undefined;
  return (
    <Notice
      icon="ribbon-outline"
      message={t(invoice.isDeposit ? 'story.isDeposit' : 'story.isFinal')}
      action={action}
    />
  );
}

// Above the lines: where a proposal stands, and its introduction.
export function ProposalStory({ document }) {
  const { t } = useTranslation('proposals');
  const draftId = useJob(document).data?.draftRevisionId;
  if (document.proposalId) return <JobInvoiceNotice invoice={document} />;
  if (document.type !== 'proposal') return null;
  const { supersededById, revision, status } = document;
  const openRevision = (id) => opening(t('story.openRevision'), id);
  return (
    <>
      <Answer proposal={document} />
      {status === 'accepted' ? <UnpaidDeposits proposal={document} /> : null}
      {supersededById ? (
        <Notice tone="waiting" message={t('story.superseded')} action={openRevision(supersededById)} />
      ) : null}
      {draftId && status !== 'accepted' ? (
        <Notice tone="waiting" message={t('story.revisionBegun')} action={openRevision(draftId)} />
      ) : null}
      {revision > 1 && !supersededById ? (
        <Notice
          icon="git-branch-outline"
          message={t(status === 'draft' ? 'story.draftRevision' : 'story.revision', { revision })}
        />
      ) : null}
      <Note label={t('introduction')} text={document.introduction} />
    </>
  );
}

// Below the lines. `unbilled` is given once deposits have billed a part.
export function Terms({ proposal, unbilled, urlOf }) {
  const { t } = useTranslation('proposals');
  const { money, decimal } = useFormat();
  const asked = depositAskedFor(proposal);
  const hasUnbilled = unbilled !== undefined;
  return (
    <>
      {proposal.status === 'accepted' ? null : <PackageTotals packages={packagesOf(proposal)} />}
      {asked || hasUnbilled ? (
        <Card>
          <KeyValue
            label={t('depositOf', { percent: decimal(proposal.depositPercent) })}
            value={asked ? money(asked) : null}
          />
          <KeyValue label={t('deposit.unbilled')} value={hasUnbilled ? money(unbilled) : null} />
        </Card>
      ) : null}
      {proposal.files?.length ? (
        <Section title={t('files.title')}>
          <FileList files={proposal.files} urlOf={urlOf} />
        </Section>
      ) : null}
      <Note label={t('terms')} text={proposal.terms} />
      <Signed proposal={proposal} />
    </>
  );
}

export function ProposalTerms({ document }) {
  const job = useJob(document).data;
  if (document.type !== 'proposal') return null;
  const isPartBilled = job && !job.converted && job.unbilled < document.total;
  return <Terms proposal={document} unbilled={isPartBilled ? job.unbilled : undefined} />;
}
