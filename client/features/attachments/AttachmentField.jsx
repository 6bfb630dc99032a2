import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FieldFrame, IconButton, ListRow, Notice, ProgressBar, useField } from '@/components';
import { pickDocument, pickImage } from '@/platform/pickers';
import { openAttachment, useUpload } from './queries';

const BILL_TYPES = ['application/pdf', 'image/jpeg', 'image/png'];

export function AttachmentField({ onBusy, ...props }) {
  const { t } = useTranslation('documents');
  const { label = t('attachment.label') } = props;
  const { value: url, error, onChange } = useField('attachmentUrl');
  const upload = useUpload('/uploads', { quiet: true });
  const [failed, setFailed] = useState(null);

  async function attach(file) {
    if (!file) return;
    setFailed(null);
    onBusy(true);
    try {
      onChange((await upload.run(file)).url);
    } catch ({ message, status }) {
      setFailed({ message, action: status === 413 ? undefined : { label: t('retry'), onPress: () => attach(file) } });
    } finally {
      onBusy(false);
    }
  }

  const picking = (pick) => ({
    small: true,
    writes: true,
    variant: 'secondary',
    className: 'grow',
    disabled: upload.busy,
    onPress: async () => attach(await pick()),
  });
  return (
    <FieldFrame label={label} error={error}>
      {url ? (
        <ListRow
          icon="attach-outline"
          title={t('attachment.open')}
          onPress={() => openAttachment(url, label)}
          trailing={<IconButton icon="close" label={t('attachment.remove')} onPress={() => onChange(null)} />}
        />
      ) : (
        <View className="flex-row flex-wrap gap-2">
          <Button {...picking(pickImage)} icon="image-outline" title={t('attachment.photo')} />
          <Button {...picking(() => pickDocument(BILL_TYPES))} icon="document-outline" title={t('attachment.pdf')} />
        </View>
      )}
      {upload.busy ? <ProgressBar value={upload.progress} label={label} /> : null}
      {failed ? <Notice tone="bad" {...failed} /> : null}
    </FieldFrame>
  );
}
