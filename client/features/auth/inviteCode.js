import { useStartup } from '@/store/startup';

const INVITATION = /^\/join\?(?:.*&)?code=([\w-]+)/;

export const useInviteCode = () => useStartup(({ pendingLink }) => INVITATION.exec(pendingLink)?.[1]);

export const keepInviteCode = (code) => useStartup.setState({ pendingLink: `/join?code=${code.replace(/\s/g, '')}` });
