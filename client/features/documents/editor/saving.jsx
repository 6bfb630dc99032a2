import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { areaOf } from '#domain/documents.js';
import { FormNotice, goBack, SubmitButton } from '@/components';
import { toast, useCan } from '@/store';
import { sendLabelOf, sendOnArrival } from '../detail/useSending';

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

// A saved draft ends on its detail screen, which is the one below when the editor was opened from there.
export function useShowSaved() {
  const { t } = useTranslation('documents');
  const { id, from } = useLocalSearchParams();
  return (draft, intent) => {
    if (intent === 'send') sendOnArrival(draft);
    else if (draft.warnings) draft.warnings.forEach(({ message }) => toast(message, 'waiting'));
    else toast(t('draftSaved', { number: draft.number }));
    const path = `/documents/${draft.id}`;
    if (from === 'detail' && id === draft.id) goBack(path);
    else router.replace(path);
  };
}
