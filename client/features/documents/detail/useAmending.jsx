import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { areaOf, isUnpaid, sideOf } from '#domain/documents.js';
import { amendmentSchema } from '#domain/schemas/documents.js';
import { DateField, FormSheet, TextField, useSheet } from '@/components';
import { AttachmentField } from '@/features/attachments/AttachmentField';
import { useCan } from '@/store';
import { useSaveDocument } from '../queries';

function AmendSheet({ document, title, onClose }) {
  const { t } = useTranslation('documents');
  const [saveDocument, [isUploading, setUploading]] = [useSaveDocument(), useState(false)];
  const { id, version, dueDate, privateNotes, attachmentUrl } = document;
  const hasDueDate = isUnpaid(document);
  return (
    <FormSheet
      {...{ title, version, onClose }}
      schema={amendmentSchema}
      initialValues={{ ...(hasDueDate && { dueDate }), privateNotes, attachmentUrl }}
      validate={() => ({ attachmentUrl: isUploading && t('amend.uploading') })}
      onSubmit={(value) => saveDocument.run({ ...value, id })}
    >
      {hasDueDate ? (
        <DateField name="dueDate" label={t('dueDate')} help={t(`amend.dueDateHelp.${sideOf(document)}`)} />
      ) : null}
      <TextField name="privateNotes" label={t('privateNotes')} help={t('privateNotesHelp')} multiline rows={3} />
      <AttachmentField label={t('amend.file')} onBusy={setUploading} />
    </FormSheet>
  );
}

// What can still change once a document is issued.
export function useAmending({ document }) {
  const { t } = useTranslation('documents');
  const [can, sheet] = [useCan(), useSheet()];
  const label = t(isUnpaid(document) ? 'amend.withDueDate' : 'amend.title');
  const mayAmend = document.status !== 'draft' && can(areaOf(document), 'edit');
  return {
    actions: [mayAmend && { icon: 'create-outline', label, writes: true, onPress: sheet.show }],
    sheets: sheet.props.open ? <AmendSheet document={document} title={label} onClose={sheet.hide} /> : null,
  };
}
