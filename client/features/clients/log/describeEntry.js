const TYPE_ICONS = { call: 'call-outline', meeting: 'people-outline', email: 'mail-outline', note: 'reader-outline' };

const EVENT_LOOKS = {
  sent: ['paper-plane-outline'],
  viewed: ['eye-outline'],
  accepted: ['checkmark-circle-outline', 'good'],
  declined: ['close-circle-outline', 'bad'],
  payment: ['cash-outline', 'good'],
  voided: ['ban-outline'],
};

function documentEvent({ event, title, documentId, documentType }, t) {
  const [icon = 'document-text-outline', tone = 'neutral'] = EVENT_LOOKS[event] ?? [];
  const isReceived = event === 'sent' && documentType === 'purchaseInvoice';
  return {
    icon,
    tone,
    title: t([`documents:events.${isReceived ? 'received' : event}`, 'documents:events.other']),
    subject: [t(`terms:type.${documentType}`), title].filter(Boolean).join(' '),
    href: `/documents/${documentId}`,
  };
}

const KINDS = {
  interaction: ({ type }, t) => ({ icon: TYPE_ICONS[type], tone: 'tint', title: t(`log.types.${type}`) }),
  inquiry: ({ event, title, recordId }, t) => ({
    icon: event === 'replied' ? 'arrow-undo-outline' : 'chatbox-ellipses-outline',
    title: t(`log.inquiry.${event}`),
    subject: title,
    href: `/inquiries/${recordId}`,
  }),
  mail: ({ event, title, recordId }, t) => ({
    icon: 'mail-outline',
    tone: 'tint',
    title: t(`mails:${event}`),
    subject: title,
    href: `/mails/${recordId}`,
  }),
  payment: (entry, t) =>
    entry.documentId
      ? documentEvent(entry, t)
      : {
          icon: 'wallet-outline',
          tone: 'good',
          title: t('payments:rest.name'),
          subject: entry.title,
          href: `/payments/${entry.recordId}`,
        },
  ticket: ({ title, recordId }, t) => ({
    icon: 'help-buoy-outline',
    title: t('helpdesk:ticketOpened'),
    subject: title,
    href: `/tickets/${recordId}`,
  }),
};

// How a timeline entry is drawn: { icon, title; tone, subject, href }.
export const describeEntry = (entry, t) => (KINDS[entry.kind] ?? documentEvent)(entry, t);
