import { useTranslation } from 'react-i18next';
import { Button, confirm, IconButton, InlineList, ListRow, ProgressBar, Section, Text } from '@/components';
import { pickDocument } from '@/platform/pickers';
import { useCan, useFormat } from '@/store';
import { openFile, useAttachFile, useClientFiles, useRemoveFile, useUpload } from './queries';

function FileRow({ file }) {
  const { t } = useTranslation('clients');
  const { date, dayOf, decimal } = useFormat();
  const [can, remove] = [useCan(), useRemoveFile()];
  const label = t('files.remove', { name: file.name });
  const askToRemove = () =>
    confirm({ title: label, confirmLabel: t('delete'), danger: true, onConfirm: () => remove.run(file.id) });
  return (
    <ListRow
      writes
      icon={file.contentType.startsWith('image/') ? 'image-outline' : 'document-outline'}
      title={file.name}
      detail={`${date(dayOf(file.createdAt))} · ${t('files.size', { size: decimal(Math.ceil(file.size / 1024)) })}`}
      onPress={() => openFile(file.url, file.name)}
      trailing={
        can('crm', 'delete') ? (
          <IconButton writes icon="trash-outline" tone="muted" label={label} onPress={askToRemove} />
        ) : null
      }
    />
  );
}

export function ClientFiles({ client }) {
  const { t } = useTranslation('clients');
  const [can, upload, attach] = [useCan(), useUpload(), useAttachFile()];
  const query = useClientFiles(client.id);

  async function addFile() {
    const file = await pickDocument();
    if (file) await attach.run(client.id, (await upload.run(file)).url);
  }

  const add = can('crm', 'edit') ? <Button writes variant="link" title={t('files.add')} onPress={addFile} /> : null;
  return (
    <Section title={t('files.title')} action={add}>
      {upload.busy ? <ProgressBar value={upload.progress} label={t('files.add')} /> : null}
      {query.items?.length === 0 ? (
        <Text variant="detail">{t('files.empty')}</Text>
      ) : (
        <InlineList query={query} renderItem={(file) => <FileRow file={file} />} />
      )}
    </Section>
  );
}
