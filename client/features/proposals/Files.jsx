import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '#domain/limits.js';
import {
  Button,
  FieldFrame,
  IconButton,
  ListRow,
  ProgressBar,
  ServerImage,
  Touchable,
  useField,
  useReadForm,
} from '@/components';
import { pickDocument, pickImage } from '@/platform/pickers';
import { openFile, useUpload } from './queries';

// `urlOf` gives a file's address, where that is not its own `url`.
export function FileList({ files, urlOf = ({ url }) => url, onRemove }) {
  const { t } = useTranslation('proposals');
  const open = (file) => () => openFile(urlOf(file), file.name);
  const removal = (file, variant) =>
    onRemove && (
      <IconButton icon="close" variant={variant} label={t('files.remove', file)} onPress={() => onRemove(file)} />
    );
  const [photos, others] = [true, false].map((wanted) => files.filter(({ isPhoto }) => isPhoto === wanted));
  return (
    <>
      {photos.length ? (
        <View className="flex-row flex-wrap gap-2">
          {photos.map((file) => (
            <View key={file.id} className="w-[48%] max-w-56">
              <Touchable wide aria-label={file.name} onPress={open(file)}>
                <ServerImage url={urlOf(file)} label={file.name} resizeMode="cover" className="h-32 w-full" />
              </Touchable>
              <View className="absolute right-1 top-1">{removal(file, 'secondary')}</View>
            </View>
          ))}
        </View>
      ) : null}
      {others.map((file) => (
        <ListRow
          key={file.id}
          icon="document-outline"
          title={file.name}
          onPress={open(file)}
          trailing={removal(file)}
        />
      ))}
    </>
  );
}

export function FilesField({ onBusy }) {
  const { t } = useTranslation('proposals');
  const [{ value: files = [], error, onChange }, readForm, upload] = [useField('files'), useReadForm(), useUpload()];
  async function add(picked) {
    if (!picked) return;
    onBusy(true);
    const { id, url, name, contentType } = await upload.run(picked).finally(() => onBusy(false));
    onChange([...(readForm().values.files ?? []), { id, url, name, isPhoto: contentType.startsWith('image/') }]);
  }
  const adding = (pick, icon, title) => (
    <Button
      small
      writes
      variant="secondary"
      className="grow"
      {...{ icon, title }}
      disabled={upload.busy}
      onPress={async () => add(await pick())}
    />
  );
  return (
    <FieldFrame label={t('files.title')} help={t('files.help')} error={error}>
      <FileList files={files} onRemove={(file) => onChange(files.filter((it) => it !== file))} />
      {upload.busy ? <ProgressBar value={upload.progress} label={t('files.title')} /> : null}
      {files.length < LIMITS.proposalFiles ? (
        <View className="flex-row flex-wrap gap-2">
          {adding(pickImage, 'image-outline', t('files.addPhoto'))}
          {adding(pickDocument, 'document-outline', t('files.addFile'))}
        </View>
      ) : null}
    </FieldFrame>
  );
}
