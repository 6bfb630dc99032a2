import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, daysBetween } from '#domain/dates.js';
import { Button, confirm, InlineList, MenuRow, Sheet, Text, useSheet } from '@/components';
import { useDateQuestions } from '@/features/dates/useDateQuestions';
import { Slot } from '@/features/registry/Slot';
import { showError, toast } from '@/store';
import { checkSend, useDocumentAction, useSaveDocument, useWarehouseChoices } from '../queries';

// The editor's Send saves, then leaves the rest to the detail. It is not in the URL, so that no link can send.
const handedOver = new Map();
export const sendOnArrival = ({ id, version }) => handedOver.set(id, version);

export const sendLabelOf = ({ type }) => (type === 'purchaseInvoice' ? 'markReceived' : 'send');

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

function Warehouses({ onPick }) {
  return (
    <InlineList
      query={useWarehouseChoices()}
      renderItem={({ id, name }) => <MenuRow writes icon="business-outline" label={name} onPress={() => onPick(id)} />}
    />
  );
}

// Asks only what is needed: which warehouse, which date for an old draft, and whether to go on after a warning.
export function useSending(document) {
  const { t } = useTranslation('documents');
  const action = useDocumentAction({ warn: false });
  const [saveDocument, { askIssueDate }] = [useSaveDocument(), useDateQuestions()];
  const [warehouseSheet, sentSheet] = [useSheet(), useSheet()];
  const isFocused = useIsFocused();
  const [busy, setBusy] = useState(false);

  // The due date moves along, so that the payment terms stay.
  async function redate(dates, issueDate, choice) {
    const dueDate = addDays(issueDate, daysBetween(dates.issueDate, dates.dueDate));
    const { version } = await saveDocument.run({ id: document.id, version: choice.version, issueDate, dueDate });
    return { ...choice, version };
  }

  async function checkAndSend(choice) {
    const { warnings = [], ...dates } = await checkSend(document.id, choice);
    const issueDate = await askIssueDate({ type: document.type, ...dates });
    if (issueDate === null) return;
    if (issueDate !== dates.issueDate) return checkAndSend(await redate(dates, issueDate, choice));
    const message = warnings.map((warning) => warning.message).join('\n\n');
    if (message && !(await confirm({ title: t('sending.warningTitle'), message, confirmLabel: t('sending.anyway') })))
      return;
    await action.run(document.id, 'send', choice);
    if (document.type === 'purchaseInvoice') toast(t('sending.received', document));
    else sentSheet.show();
  }

  async function send(choice = { version: document.version }) {
    setBusy(true);
    try {
      await checkAndSend(choice);
    } catch (error) {
      if (error.code === 'warehouseRequired') warehouseSheet.show(choice);
      else showError(error);
    } finally {
      setBusy(false);
    }
  }

  function sendFrom(warehouseId) {
    warehouseSheet.hide();
    send({ ...warehouseSheet.value, warehouseId });
  }

  const sendIfHandedOver = useEffectEvent((id) => {
    const version = handedOver.get(id);
    if (handedOver.delete(id)) send({ version });
  });
  useEffect(() => {
    if (isFocused) Promise.resolve(document.id).then((id) => sendIfHandedOver(id));
  }, [document.id, isFocused]);

  const sheets = (
    <>
      <Sheet {...warehouseSheet.props} title={t('sending.whichWarehouse')}>
        <Warehouses onPick={sendFrom} />
      </Sheet>
      <SentSheet {...sentSheet.props} document={document} />
    </>
  );
  return { send, busy, sheets };
}
