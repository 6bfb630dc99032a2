import { router } from 'expo-router';
import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { fold } from '#domain/text.js';
import { PickerSheet, useKeys, useSheet } from '@/components';
import { useCan, useFormat, useMe } from '@/store';
import { useSwitchWorkspace } from '../auth/queries';
import { useEntries } from '../registry/useEntries';
import { usePlaces } from '../registry/usePlaces';
import { groupsFor, hrefOf } from './groups';
import { useResults } from './queries';

const MOST_PLACES = 4;

function useOtherFirms(q) {
  const [{ t }, { workspace, workspaces = [] }] = [useTranslation('auth'), useMe()];
  return workspaces
    .filter(({ id }) => id !== workspace?.id)
    .map(({ id, name }) => ({ id, isFirm: true, label: t('workspaces.switchToFirm', { name }) }))
    .filter(({ label }) => fold(label).includes(fold(q ?? '')));
}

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
  const atOnce = [...screens, ...useOtherFirms(q)];
  if (!searched) return { items: atOnce };
  return { ...results, items: results.items || atOnce.length ? [...atOnce, ...records] : undefined };
}

export function QuickFind() {
  const { t } = useTranslation('search');
  const [sheet, switchTo] = [useSheet(), useSwitchWorkspace()];
  useKeys({ 'Ctrl+k': sheet.show });
  return (
    <PickerSheet
      {...sheet.props}
      title={t('quickFind')}
      useOptions={useFindings}
      describe={({ label, detail, value }) => ({ label, detail, value })}
      onPick={({ id, href, isFirm }) => (isFirm ? switchTo.run(id) : router.push(href))}
    />
  );
}
