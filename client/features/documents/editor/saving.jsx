import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { areaOf, isIssued } from '#domain/documents.js';
import { nameOf } from '#domain/numbering.js';
import { FormNotice, goBack, SubmitButton } from '@/components';
import { toast, useCan } from '@/store';
import { sendLabelOf, useSending } from '../sending/useSending';

export function SaveButtons({ type, disabled }) {
  const { t } = useTranslation('documents');
  const maySend = useCan()(areaOf({ type }), 'edit');
  const shared = { notice: false, disabled, className: 'grow' };
  return (
    <>
      <FormNotice />
      <View className="flex-row flex-wrap gap-2">
        <SubmitButton {...shared} title={t('saveDraft')} variant={maySend ? 'secondary' : 'primary'} />
        {maySend ? (
          <SubmitButton {...shared} intent="send" icon="paper-plane-outline" title={t(sendLabelOf({ type }))} />
        ) : null}
      </View>
    </>
  );
}

// `saveAndShow(save, intent)` calls `save(send)`, asks what sending needs, and ends on the detail screen.
// That is the one below when the editor was opened from there.
export function useSaving() {
  const { t } = useTranslation('documents');
  const [{ id, from }, { sendWith, sheet }] = [useLocalSearchParams(), useSending()];

  async function saveDraft(save) {
    const draft = await save();
    if (draft.warnings) draft.warnings.forEach(({ message }) => toast(message, 'waiting'));
    else toast(t('draftSaved', { number: nameOf(draft, t) }));
    return draft;
  }

  async function saveAndShow(save, intent) {
    const document = await (intent === 'send' ? sendWith(save) : saveDraft(save));
    const path = `/documents/${document.id}${isIssued(document) ? '?sent=true' : ''}`;
    if (from !== 'detail' || id !== document.id) router.replace(path);
    else if (isIssued(document)) router.dismissTo(path);
    else goBack(path);
  }
  return { saveAndShow, sheet };
}
