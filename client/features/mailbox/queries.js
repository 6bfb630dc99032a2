import { del, put, useRecord, useWrite } from '@/api';

export const useMailbox = () => useRecord('/mailbox');
export const useConnectMailbox = () => useWrite((mailbox) => put('/mailbox', mailbox, { timeout: 70_000 }));
export const useDisconnectMailbox = () => useWrite(() => del('/mailbox'));
export const useStartReading = () => useWrite((reading) => put('/mailbox/reading', reading, { timeout: 70_000 }));
export const useStopReading = () => useWrite(() => del('/mailbox/reading'));
