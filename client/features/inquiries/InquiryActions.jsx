import { useTranslation } from 'react-i18next';
import { inquiryStateSchema } from '#domain/schemas/inquiries.js';
import { ActionSheet, confirm, FormSheet, goBack, PickerSheet, TextField, useSheet } from '@/components';
import { useCan } from '@/store';
import { useColleagues } from '../clients/queries';
import { useDeleteInquiry, useMakeClient, useSaveInquiry } from './queries';

const useAssignees = (filters) => useColleagues({ ...filters, area: 'crm' });

export function InquiryActions({ inquiry, ...sheet }) {
  const { t } = useTranslation('inquiries');
  const [can, saveInquiry, makeClient, remove] = [useCan(), useSaveInquiry(), useMakeClient(), useDeleteInquiry()];
  const [assigning, losing] = [useSheet(), useSheet()];
  const { id, status, outcome, clientId } = inquiry;
  const change = (changes) => saveInquiry.run({ id, ...changes });

  async function askToDelete() {
    const question = { title: t('action.deleteIt'), confirmLabel: t('delete'), danger: true };
    if (await confirm({ ...question, onConfirm: () => remove.run(id) })) goBack('/inquiries');
  }

  const row = (icon, label, onPress) => ({ icon, label: t(`action.${label}`), writes: true, onPress });
  const edits = [
    row('person-outline', 'assign', assigning.show),
    !clientId &&
      outcome !== 'spam' &&
      can('crm', 'create') &&
      row('person-add-outline', 'makeClient', () => makeClient.run(id)),
    status === 'new'
      ? row('checkmark-outline', 'handled', () => change({ status: 'handled' }))
      : row('refresh-outline', 'reopen', () => change({ status: 'new' })),
    outcome !== 'won' && row('trophy-outline', 'won', () => change({ outcome: 'won' })),
    outcome !== 'lost' && row('close-circle-outline', 'lost', losing.show),
    outcome !== 'spam' && row('ban-outline', 'spam', () => change({ outcome: 'spam' })),
    { icon: 'pencil-outline', label: t('edit'), writes: true, href: `/inquiries/${id}/edit` },
  ];
  const deletion = { icon: 'trash-outline', label: t('delete'), writes: true, danger: true, onPress: askToDelete };
  return (
    <>
      <ActionSheet
        {...sheet}
        title={t('inquiry')}
        actions={[...(can('crm', 'edit') ? edits : []), can('crm', 'delete') && deletion]}
      />
      <PickerSheet
        {...assigning.props}
        title={t('field.assignee')}
        useOptions={useAssignees}
        selectedId={inquiry.assigneeId}
        noneLabel={t('clients:nobody')}
        onPick={(colleague) => change({ assigneeId: colleague?.id ?? null })}
      />
      <FormSheet
        {...losing.props}
        title={t('action.lost')}
        schema={inquiryStateSchema}
        initialValues={{ outcome: 'lost', lostReason: '' }}
        onSubmit={change}
      >
        <TextField name="lostReason" label={t('lostBecause')} help={t('lostHelp')} />
      </FormSheet>
    </>
  );
}
