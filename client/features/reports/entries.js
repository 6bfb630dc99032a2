import { readableReports } from './catalogue';

const show = (can, me) => readableReports(can, me.workspace).length > 0;

export const menuRows = [{ group: 'insights', label: 'reports:title', icon: 'reader-outline', href: '/reports', show }];
