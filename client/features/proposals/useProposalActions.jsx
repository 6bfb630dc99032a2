import { useTranslation } from 'react-i18next';
import { whyClosed } from '#domain/proposals.js';
import { savedProposalSchema } from '#domain/schemas/proposals.js';
import { confirm, FormSheet, TextField, useSheet } from '@/components';
import { toast, useCan, useFormat } from '@/store';
import { useDraftMaker } from './ProposalButtons';
import { useJob, useSaveForReuse } from './queries';

export function useProposalActions({ document }) {
  const { t } = useTranslation('proposals');
  const [can, { today }, job] = [useCan(), useFormat(), useJob(document).data];
  const [makeDraft, saveForReuse, saving] = [useDraftMaker(document), useSaveForReuse(), useSheet()];
  if (document.type !== 'proposal') return { actions: [] };

  const mayAnswer = !whyClosed(document, today()) && can('proposals', 'edit');
  const row = (label, icon, onPress) => ({ label: t(label), icon, onPress, writes: true });
  async function convertUnanswered() {
    const question = {
      title: t('convertOpen.title', document),
      message: t('convertOpen.message'),
      confirmLabel: t('convert'),
    };
    if (await confirm(question)) await makeDraft('convert');
  }
  async function save(value) {
    await saveForReuse.run(value);
    toast(t('saved.done'));
  }

  const actions = [
    mayAnswer && can('invoices', 'create') && row('convert', 'receipt-outline', convertUnanswered),
    mayAnswer && !job?.draftRevisionId && row('revise', 'git-branch-outline', () => makeDraft('revise')),
    can('proposals', 'create') && row('saved.save', 'bookmark-outline', saving.show),
  ];
  const sheets = (
    <FormSheet
      {...saving.props}
      title={t('saved.save')}
      schema={savedProposalSchema}
      initialValues={{ name: '', documentId: document.id }}
      onSubmit={save}
    >
      <TextField name="name" label={t('saved.name')} help={t('saved.nameHelp')} />
    </FormSheet>
  );
  return { actions, sheets };
}
