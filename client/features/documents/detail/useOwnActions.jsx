import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { areaOf, canVoid, isInvoice, isIssued, isReturn, isUnpaid, returnsInvoice } from '#domain/documents.js';
import { writeOffSchema } from '#domain/schemas/documents.js';
import { nameOf } from '#domain/numbering.js';
import { confirm, DateField, FormSheet, goBack, Text, TextField, useSheet } from '@/components';
import { useDateQuestions } from '@/features/dates/useDateQuestions';
import { useWayOn } from '@/features/periods/useWayOn';
import { toast, useCan, useFormat } from '@/store';
import { useDeleteDocument, useDocumentAction, useHistory } from '../queries';

// The everyday actions, and the corrections that go after every other feature's rows.
export function useOwnActions(document) {
  const { t } = useTranslation('documents');
  const [can, { money, today }] = [useCan(), useFormat()];
  const [action, remove, writeOffSheet] = [useDocumentAction(), useDeleteDocument(), useSheet()];
  const { id, type } = document;
  const { recurringId, related = [] } = useHistory(id).data ?? {};
  const may = (verb) => can(areaOf(document), verb);
  const isLiveInvoice = isInvoice(document) && isIssued(document);
  const { earlierMonthNotice } = useDateQuestions();
  const monthNotice = isIssued(document) && earlierMonthNotice(document);

  const row = (name, icon, rest) => ({ icon, label: t(`actions.${name}`), writes: true, ...rest });
  const draftReturns = related.filter((it) => isReturn(it) && it.status === 'draft').map((it) => nameOf(it, t));
  const alsoVoided = draftReturns.length > 0 && t('ask.draftReturns', { numbers: draftReturns.join(', ') });
  const asking = (name, onConfirm) =>
    confirm({
      title: t(`ask.${name}.title`, { number: nameOf(document, t) }),
      message: [t(`ask.${name}.message`), alsoVoided, monthNotice].filter(Boolean).join('\n\n'),
      confirmLabel: t(`actions.${name}`),
      danger: true,
      onConfirm,
    });
  const openDraft = async (name) => {
    const draft = await action.run(id, name);
    toast(t('draftMade', { number: nameOf(draft, t) }));
    return `/documents/${draft.id}/edit`;
  };

  async function correct() {
    let path;
    if (await asking('correct', async () => (path = await openDraft('correct')))) router.push(path);
  }
  async function askToDelete() {
    if (await asking('delete', () => remove.run(id))) goBack(`/documents?type=${type}`);
  }

  const { isClosedOn, offer } = useWayOn();
  const isLocked = isLiveInvoice && isClosedOn(document.issueDate) && may('create');
  const creditInstead = async () => (await offer(type)) && router.push(`/documents/${id}/return`);
  const askToVoid = () => asking('void', () => action.run(id, 'void'));
  const undoWriteOff = () =>
    action.run(id, 'undo-write-off').catch((error) => {
      if (error.code !== 'periodLocked') return;
      error.isShown = true;
      offer('writeOff', { onConfirm: () => action.run(id, 'undo-write-off', { asOfToday: true }) });
    });

  const everyday = [
    !returnsInvoice(document) &&
      !document.isExpense &&
      may('create') &&
      row('duplicate', 'copy-outline', { onPress: async () => router.push(await openDraft('duplicate')) }),
    type === 'salesInvoice' &&
      may('create') &&
      !recurringId &&
      row('makeRecurring', 'repeat-outline', { href: `/recurring/new?documentId=${id}` }),
  ];
  const corrections = [
    isLiveInvoice &&
      may('create') &&
      row(`return.${type}`, 'return-down-back-outline', { href: `/documents/${id}/return` }),
    isLiveInvoice &&
      canVoid(document) &&
      may('delete') &&
      may('create') &&
      row('correct', 'build-outline', { onPress: isLocked ? creditInstead : correct }),
    isUnpaid(document) && may('delete') && row('writeOff', 'remove-circle-outline', { onPress: writeOffSheet.show }),
    document.writtenOff > 0 && may('delete') && row('undoWriteOff', 'arrow-undo-outline', { onPress: undoWriteOff }),
    isIssued(document) &&
      canVoid(document) &&
      may('delete') &&
      row('void', 'ban-outline', { danger: true, onPress: isLocked ? creditInstead : askToVoid }),
    document.status === 'draft' &&
      may('delete') &&
      row('delete', 'trash-outline', { danger: true, onPress: askToDelete }),
  ];
  const sheets = (
    <FormSheet
      {...writeOffSheet.props}
      danger
      title={t('writeOff.title', { amount: money(document.balance) })}
      submitLabel={t('actions.writeOff')}
      schema={writeOffSchema}
      initialValues={{ reason: '', date: today() }}
      onSubmit={(value) => action.run(id, 'write-off', value)}
    >
      <Text>{t('writeOff.message')}</Text>
      <TextField name="reason" label={t('writeOff.reason')} />
      <DateField name="date" label={t('writeOff.date')} />
    </FormSheet>
  );
  return { everyday, corrections, sheets };
}
