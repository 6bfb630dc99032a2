import { decimalMarkOf } from '#domain/numbers.js';
import { openArchive } from '@/api';

export const openPeriodArchive = (fileName, params, locale) =>
  openArchive('/exports/period.zip', fileName, { ...params, decimalMark: decimalMarkOf(locale) });

export const openWorkspaceArchive = (fileName) => openArchive('/exports/workspace.zip', fileName);
