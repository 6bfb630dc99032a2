import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { areaOf, isIssued } from '#domain/documents.js';
import { Button, Sheet, Text } from '@/components';
import { Slot } from '@/features/registry/Slot';
import { showError, useCan } from '@/store';
import { useSending } from '../sending/useSending';

function SentSheet({ document, ...sheet }) {
  const { t } = useTranslation('documents');
  return (
    <Sheet {...sheet} title={t('sending.issued', document)}>
      <Text>{t('sending.deliver', { name: document.partyName })}</Text>
      <Slot name="afterSending" document={document} onClose={sheet.onClose} />
      <Button variant="link" title={t('sending.later')} onPress={sheet.onClose} />
    </Sheet>
  );
}

// `?sent=true`, which the editor sets too, offers ways to deliver an issued document. No link can send one.
export function useSendButton(document) {
  const [{ sendDraft, sheet }, [busy, setBusy]] = [useSending(), useState(false)];
  const [{ sent }, navigation, can] = [useLocalSearchParams(), useNavigation(), useCan()];

  async function send() {
    setBusy(true);
    try {
      if (isIssued(await sendDraft(document))) navigation.setParams({ sent: 'true' });
    } catch (error) {
      showError(error);
    } finally {
      setBusy(false);
    }
  }

  const mayDeliver = isIssued(document) && document.type !== 'purchaseInvoice' && can(areaOf(document), 'edit');
  const sheets = (
    <>
      {sheet}
      <SentSheet
        open={Boolean(sent) && mayDeliver}
        onClose={() => navigation.setParams({ sent: undefined })}
        document={document}
      />
    </>
  );
  return { send, busy, sheets };
}
