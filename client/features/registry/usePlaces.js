import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { useTranslation } from 'react-i18next';
import { fold } from '#domain/text.js';
import { useEntries } from './useEntries';

// The screens that this user may open, and whose name or keywords hold every word of `text`. Names that start with it come first.
export function usePlaces(text) {
  const { t } = useTranslation();
  const words = fold(text).split(' ');
  const found = uniqBy([...useEntries('menuRows'), ...useEntries('tiles'), ...useEntries('places')], 'href')
    .map((place) => ({ ...place, label: t(place.label) }))
    .filter(({ label, href }) => {
      const keywords = t(`home:keywords.${href.split('/').at(-1)}`, { defaultValue: '' });
      return words.every((word) => fold(`${label} ${keywords}`).includes(word));
    });
  return sortBy(found, ({ label }) => !fold(label).startsWith(fold(text)));
}
