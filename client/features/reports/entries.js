import { readableReports, REPORT_MENU } from './catalogue';

const show = (can, me) => readableReports(can, me.workspace).length > 0;

const reports = { label: 'reports:title', icon: 'reader-outline', href: '/reports', show };

export const tiles = [{ ...reports, order: 48 }];
export const menuRows = [{ ...reports, group: 'insights' }];

// A statement needs its client first.
export const places = Object.keys(REPORT_MENU)
  .filter((name) => name !== 'statement')
  .map((name) => ({
    label: `reports:${name}.title`,
    detail: 'reports:title',
    href: `/reports/${name}`,
    show: (can, me) => readableReports(can, me.workspace).includes(name),
  }));
