import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, isCalendarDate } from '#domain/dates.js';
import { areaOf, sideOf, usualTermsOf } from '#domain/documents.js';
import { documentSchema } from '#domain/schemas/documents.js';
import { nameOf } from '#domain/numbering.js';
import {
  Form,
  IconButton,
  Notice,
  Screen,
  Section,
  Text,
  TextField,
  useForm,
  useHasRoomBeside,
  useKeys,
  useLateValue,
  useReadForm,
  useSheet,
} from '@/components';
import { CurrencyFields, InFormCurrency } from '@/features/currencies/CurrencyFields';
import { useCan, useFormat, useMe } from '@/store';
import { useSaveDocument } from '../queries';
import { slotsOf } from '../../registry/Slot';
import { AttachmentField } from '../../attachments/AttachmentField';
import { SupplyFields } from '../letterhead/SupplyFields';
import { DateFields, termsOf } from './DateFields';
import { LinesField } from './LinesField';
import { LINE_MERGERS, pricedValues } from './lineValues';
import { PartyField } from './PartyField';
import { LivePreview, PreviewSheet } from './PreviewSheet';
import { SaveButtons, useSaving } from './saving';
import { withLineInputs } from './values';
import { WarehouseField } from './WarehouseField';

// The header's subtitle, which keeps the total in sight while the keyboard covers the rest.
function LiveTotal() {
  const { t } = useTranslation('documents');
  const { money } = useFormat();
  const total = useLateValue((values) => pricedValues(values).total);
  return (
    <Text tabular variant="detail" numberOfLines={1} maxFontSizeMultiplier={1.3}>
      {t('liveTotal', { amount: money(total) })}
    </Text>
  );
}

function ClosedNotice({ document }) {
  const { t } = useTranslation('documents');
  const [{ submit }, can] = [useForm(), useCan()];
  const saveAsNew = can(areaOf(document), 'create') && {
    label: t('saveAsNew'),
    writes: true,
    onPress: () => submit('copy'),
  };
  return <Notice tone="waiting" message={t('noLongerDraft', { number: nameOf(document, t) })} action={saveAsNew} />;
}

// A party brings its own terms, unless others were chosen by hand.
function PartyWithTerms(props) {
  const [readForm, { workspace }] = [useReadForm(), useMe()];
  function takeTerms(party) {
    const { values, setValue } = readForm();
    const days = usualTermsOf(values.type, party, workspace);
    if (termsOf(values) !== values.usualTerms || !isCalendarDate(values.issueDate)) return;
    setValue('usualTerms', days);
    setValue('dueDate', addDays(values.issueDate, days));
  }
  return <PartyField {...props} onPick={takeTerms} />;
}

// Only its parts read the form, so that a keystroke does not draw the whole page.
function EditorPage({ document, isClosed }) {
  const { t } = useTranslation('documents');
  const [preview, hasRoom, readForm, can] = [useSheet(), useHasRoomBeside(), useReadForm(), useCan()];
  const [isUploading, setUploading] = useState(false);
  const { id, type, number } = document;
  const side = sideOf(document);
  const submit = (intent) => !isClosed && !isUploading && (() => readForm().submit(intent));
  useKeys({ 'Ctrl+s': submit(), 'Ctrl+Enter': can(areaOf(document), 'edit') && submit('send') });
  const added = (isAbove) =>
    slotsOf('editorSections').map(({ Component, aboveLines = false }, index) =>
      aboveLines === isAbove ? <Component key={index} document={document} onBusy={setUploading} /> : null,
    );
  return (
    <Screen
      title={id ? nameOf(document, t) : t(`new.${type}`)}
      subtitle={<LiveTotal />}
      back={id ? `/documents/${id}` : `/documents?type=${type}`}
      actions={hasRoom ? null : <IconButton icon="eye-outline" label={t('preview.title')} onPress={preview.show} />}
      aside={hasRoom ? <LivePreview number={number} /> : null}
      spread
      footer={isClosed ? <ClosedNotice document={document} /> : <SaveButtons type={type} disabled={isUploading} />}
    >
      <PartyWithTerms type={type} disabled={Boolean(document.proposalId) || document.revision > 1} />
      <CurrencyFields isFixed={Boolean(document.proposalId)} savedRate={document.exchangeRate} />
      {side === 'purchases' ? (
        <>
          <TextField name="supplierNumber" label={t('supplierNumber')} kind="code" />
          <AttachmentField onBusy={setUploading} />
        </>
      ) : null}
      {added(true)}
      <LinesField document={document} />
      <Section title={t('details')}>
        <DateFields />
        {type === 'proposal' || document.leavesStock ? null : <WarehouseField />}
        <TextField name="orderReference" label={t(`orderReference.${side}`)} kind="code" />
        <SupplyFields document={document} />
      </Section>
      {added(false)}
      <TextField name="notes" label={t('notes')} help={t('notesHelp')} multiline rows={2} />
      <TextField name="privateNotes" label={t('privateNotes')} help={t('privateNotesHelp')} multiline rows={2} />
      {preview.props.open ? <PreviewSheet number={number} onClose={preview.hide} /> : null}
    </Screen>
  );
}

// `document` is the saved draft, or just { type }. `isClosed` says that someone has sent or deleted it meanwhile.
export function Editor({ document, initialValues, draftKey, isClosed }) {
  const [saveDocument, { saveAndShow, sheet }] = [useSaveDocument(), useSaving()];
  // The user's own sending is no news to her.
  const [isSending, setSending] = useState(false);

  async function submit(value, { intent }) {
    const target = intent === 'copy' ? { attachmentUrl: null } : { id: document.id };
    setSending(intent === 'send');
    try {
      await saveAndShow((send) => saveDocument.run({ ...value, ...target, send }), intent);
    } catch (error) {
      setSending(false);
      throw error;
    }
  }
  return (
    <Form
      schema={documentSchema}
      prepare={withLineInputs}
      mergers={LINE_MERGERS}
      version={document.version}
      onSubmit={submit}
      {...{ initialValues, draftKey }}
    >
      <InFormCurrency>
        <EditorPage document={document} isClosed={isClosed && !isSending} />
        {sheet}
      </InFormCurrency>
    </Form>
  );
}
