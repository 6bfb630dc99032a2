// For each kind of task: where its row leads, and the list of all that wait.
export const KINDS = {
  chase: {
    icon: 'alarm-outline',
    tone: 'bad',
    hrefOf: ({ id }) => `/documents?type=salesInvoice&status=overdue&partyId=${id}`,
    all: '/documents?type=salesInvoice&status=overdue',
  },
  bank: { icon: 'wallet-outline', hrefOf: ({ id }) => `/statements/${id}`, all: '/bank-accounts' },
  invoice: {
    icon: 'ribbon-outline',
    tone: 'good',
    hrefOf: ({ id }) => `/documents/${id}`,
    all: '/pipeline?view=accepted',
  },
  draft: {
    icon: 'receipt-outline',
    hrefOf: ({ id }) => `/documents/${id}`,
    all: '/documents?type=salesInvoice&status=draft',
  },
  offer: {
    icon: 'ribbon-outline',
    hrefOf: ({ id }) => `/documents/${id}`,
    all: '/documents?type=proposal&status=draft',
  },
  inquiry: { icon: 'chatbox-ellipses-outline', hrefOf: ({ id }) => `/inquiries/${id}`, all: '/inquiries?view=new' },
};
