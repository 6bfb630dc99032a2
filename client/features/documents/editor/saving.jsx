import { router, useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { areaOf } from '#domain/documents.js';
import { nameOf } from '#domain/numbering.js';
import { FormNotice, goBack, SubmitButton, useAskFirst } from '@/components';
import { toast, useCan } from '@/store';
import { useDelivery } from '../sending/useDelivery';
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

function AskFirst({ ask }) {
  useAskFirst(ask);
  return null;
}

// `saveAndShow(save, intent)` calls `save(send)`, asks what sending needs, and ends on the detail screen.
// That is the one below when the editor was opened from there. `fixed` has the type and partyId, if the form does not.
export function useSaving(fixed) {
  const { t } = useTranslation('documents');
  const [{ id, from }, { sendWith, sheet }] = [useLocalSearchParams(), useSending()];
  const delivery = useDelivery();
  const howRef = useRef(null);

  async function askHow({ values }, intent) {
    howRef.current = intent === 'send' ? await delivery.askHow({ ...values, ...fixed }) : {};
    return Boolean(howRef.current);
  }

  async function saveDraft(save) {
    const draft = await save();
    if (draft.warnings) draft.warnings.forEach(({ message }) => toast(message, 'waiting'));
    else toast(t('draftSaved', { number: nameOf(draft, t) }));
    return draft;
  }

  async function saveAndShow(save, intent) {
    const document = await (intent === 'send' ? sendWith(save, howRef.current) : saveDraft(save));
    const path = `/documents/${document.id}`;
    if (from !== 'detail' || id !== document.id) router.replace(path);
    else goBack(path);
    // Not awaited: the form is done, however long the share sheet stays open.
    delivery.finish(document, howRef.current);
  }
  const sheets = (
    <>
      <AskFirst ask={askHow} />
      {delivery.sheet}
      {sheet}
    </>
  );
  return { saveAndShow, sheet: sheets };
}
