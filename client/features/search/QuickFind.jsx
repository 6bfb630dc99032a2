import { router } from 'expo-router';
import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { PickerSheet, useKeys, useSheet } from '@/components';
import { useCan, useFormat } from '@/store';
import { useEntries } from '../registry/useEntries';
import { usePlaces } from '../registry/usePlaces';
import { groupsFor, hrefOf } from './groups';
import { useResults } from './queries';

const MOST_PLACES = 4;

// Screens come first, as they are there at once.
function useFindings({ q }) {
  const { t } = useTranslation('search');
  const [can, formats, places] = [useCan(), useFormat(), usePlaces(q)];
  const tiles = useEntries('tiles');
  const inMenuOrder = sortBy(places, ({ href }) => tiles.find((tile) => tile.href === href)?.order);
  const searched = groupsFor(can).length ? q : '';
  const results = useResults(searched);
  const screens = (q ? places.slice(0, MOST_PLACES) : inMenuOrder).map(({ href, label, detail }) => ({
    id: href,
    href,
    label,
    detail: detail && t(detail),
  }));
  const records = (results.items ?? []).map((result) => ({
    id: result.group + result.id,
    href: hrefOf(result, formats),
    label: result.title,
    detail: [t(result.group), result.subtitle].filter(Boolean).join(' · '),
    value: typeof result.amount === 'number' ? formats.money(result.amount, result.currency) : null,
  }));
  if (!searched) return { items: screens };
  return { ...results, items: results.items || screens.length ? [...screens, ...records] : undefined };
}

export function QuickFind() {
  const { t } = useTranslation('search');
  const sheet = useSheet();
  useKeys({ 'Ctrl+k': sheet.show });
  return (
    <PickerSheet
      {...sheet.props}
      title={t('quickFind')}
      useOptions={useFindings}
      describe={({ label, detail, value }) => ({ label, detail, value })}
      onPick={({ href }) => router.push(href)}
    />
  );
}
