import { readableReports } from './catalogue';

const show = (can, me) => readableReports(can, me.workspace).length > 0;

const reports = { label: 'reports:title', icon: 'reader-outline', href: '/reports', show };

export const tiles = [{ ...reports, order: 48 }];
export const menuRows = [{ ...reports, group: 'insights' }];
