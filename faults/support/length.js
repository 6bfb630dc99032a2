const isShort = process.env.FAULTS_SHORT === 'true';

export const KILLS = isShort ? 8 : 100;
// Of the writes in a month's work.
export const SHARE_KILLED = isShort ? 0.03 : 1;
