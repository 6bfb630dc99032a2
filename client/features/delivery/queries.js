import { nameOf } from '#domain/numbering.js';
import { exportFile, openFile, patch, post, request, useRecord, useWrite } from '@/api';
import { i18n } from '@/config/i18n';

const pdfOf = (document) => [`/documents/${document.id}/pdf`, `${nameOf(document, i18n.t)}.pdf`];
export const openPdf = (document) => openFile(...pdfOf(document));
export const sharePdf = (document) => exportFile(...pdfOf(document));
export const useShareLink = () => useWrite((id) => post(`/documents/${id}/share-link`));
export const useRecordSharing = () => useWrite((id) => post(`/documents/${id}/shared`));

// Never from the cache: it quotes the balance.
export const useEmailDraft = (path, params) =>
  useRecord(path && `${path}/email-draft`, params, { save: false, gcTime: 0 });
export const useSendEmail = (path) => useWrite((mail) => post(`${path}/email`, mail));
export const useEmails = (id) => useRecord(id && `/documents/${id}/emails`);
export const useRetryEmail = () => useWrite((id) => post(`/emails/${id}/retry`));

// `record` is the path of an invoice or a client.
export const useReminders = (record) => useRecord(`${record}/reminders`);
export const usePauseReminders = (record) => useWrite((paused) => patch(`${record}/reminders`, { paused }));
export const readReminders = (record) => request({ url: `${record}/reminders` });
export const useSendReminder = (options) => useWrite((record, body) => post(`${record}/reminders`, body), options);

export const useReminderSettings = () => useRecord('/reminder-settings');
export const useSaveReminderSettings = () => useWrite((settings) => patch('/reminder-settings', settings));
