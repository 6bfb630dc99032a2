import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, confirm, goBack, IconButton, useSheet } from '@/components';
import { toast, useCan } from '@/store';
import { useSlotActions } from '../registry/Slot';
import { usePortalClosing } from './PortalClosing';
import { newDocumentPath } from './ClientDocuments';
import { exportFile, useDeleteClient, useSaveClient } from './queries';

// The header's button and its sheet.
export function ClientActions({ client }) {
  const { t } = useTranslation('clients');
  const [can, saveClient, remove] = [useCan(), useSaveClient(), useDeleteClient()];
  const [menu, closing] = [useSheet(), usePortalClosing(client)];
  const { id, archived, kind } = client;
  const added = useSlotActions('clientActions', { client });

  async function toggleArchived() {
    const question = { title: client.name, message: closing, confirmLabel: t('action.archive'), danger: true };
    if (!archived && closing && !(await confirm(question))) return;
    await saveClient.run({ id, archived: !archived });
    toast(t(archived ? 'action.restored' : 'action.archived'));
  }

  async function askToDelete() {
    const message = [t('action.deleteHelp'), closing].filter(Boolean).join(' ');
    const question = { title: t('action.deleteIt', { name: client.name }), message };
    const onConfirm = () => remove.run(id);
    if (await confirm({ ...question, confirmLabel: t('delete'), danger: true, onConfirm })) goBack('/clients');
  }

  const write = (icon, label, props) => ({ writes: true, icon, label: t(label), ...props });
  const starts = (type, area, icon) =>
    !archived && can(area, 'create') && write(icon, `documents.new.${type}`, { href: newDocumentPath(client, type) });
  const actions = [
    can('crm', 'edit') && write('pencil-outline', 'edit', { href: `/clients/${id}/edit` }),
    kind !== 'supplier' && starts('salesInvoice', 'invoices', 'receipt-outline'),
    kind !== 'supplier' && starts('proposal', 'proposals', 'document-text-outline'),
    kind !== 'customer' && starts('purchaseInvoice', 'purchases', 'cart-outline'),
    ...added.flatMap((slot) => slot.actions),
    write('share-outline', 'action.shareCard', {
      onPress: () => exportFile(`/clients/${id}/vcard`, `${client.name}.vcf`),
    }),
    can('crm', 'edit') &&
      can('crm', 'delete') &&
      write('git-merge-outline', 'merge.title', { href: `/clients/${id}/merge` }),
    can('crm', 'edit') &&
      write('archive-outline', archived ? 'action.restore' : 'action.archive', { onPress: toggleArchived }),
    can('crm', 'delete') && write('trash-outline', 'delete', { danger: true, onPress: askToDelete }),
  ];
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('moreActions')} onPress={menu.show} />
      <ActionSheet {...menu.props} title={client.name} actions={actions} />
      {added.map((slot, index) => (
        <Fragment key={index}>{slot.sheets}</Fragment>
      ))}
    </>
  );
}
