const isShort = process.env.FAULTS_SHORT === 'true';

export const KILLS = isShort ? 8 : 100;
// In a month's work, which has about a hundred.
export const WRITES_PER_KILL = isShort ? 30 : 1;
