import { readableReports } from './catalogue';

const show = (can) => readableReports(can).length > 0;

export const menuRows = [{ group: 'insights', label: 'reports:title', icon: 'reader-outline', href: '/reports', show }];
