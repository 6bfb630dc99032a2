import { useState } from 'react';
import { showError } from '@/store';
import { useDelivery } from '../sending/useDelivery';
import { useSending } from '../sending/useSending';

export function useSendButton(document) {
  const [sending, delivery, [busy, setBusy]] = [useSending(), useDelivery(), useState(false)];

  async function send() {
    const how = await delivery.askHow(document);
    if (!how) return;
    setBusy(true);
    try {
      await delivery.finish(await sending.sendDraft(document, how), how);
    } catch (error) {
      showError(error);
    } finally {
      setBusy(false);
    }
  }

  const sheets = (
    <>
      {delivery.sheet}
      {sending.sheet}
    </>
  );
  return { send, busy, sheets };
}
