import { decimalMarkOf } from '#domain/numbers.js';
import { openFile } from '@/api';

export const openPeriodArchive = (fileName, params, locale) =>
  openFile('/exports/period.zip', fileName, { ...params, decimalMark: decimalMarkOf(locale) });

export const openWorkspaceArchive = (fileName) => openFile('/exports/workspace.zip', fileName);
