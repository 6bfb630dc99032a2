import { useMemo } from 'react';
import { LIMITS } from '#domain/limits.js';
import { decimalMarkOf } from '#domain/numbers.js';
import { REPORTS } from '#domain/reports.js';
import { exportFile, openFile, request, usePagedList } from '@/api';

const urlOf = (name) => `/reports/${REPORTS[name].path}`;

// `items` holds the rows of every page so far, and `report` the totals, which each page repeats.
export function useReport(name, params) {
  const query = usePagedList(urlOf(name), params);
  const pages = query.items && query.data.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.rows), [pages]);
  return { ...query, items, report: pages?.[0] };
}

export const fetchForPrinting = (name, params) =>
  request({ url: urlOf(name), params: { ...params, limit: LIMITS.printedRows } });

export const openReportFile = (name, extension, fileName, params, locale) =>
  (extension === 'pdf' ? openFile : exportFile)(`${urlOf(name)}.${extension}`, fileName, {
    ...params,
    decimalMark: decimalMarkOf(locale),
  });

export const useCollections = (period) => usePagedList('/reports/collections', period);
export const useFigureDocuments = (filters) => usePagedList('/reports/documents', filters);
export const useCashAheadItems = (filters) => usePagedList('/reports/cash-ahead/items', filters);
