import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components';
import { groupsFor } from './groups';
import { QuickFind } from './QuickFind';

function SearchButton() {
  const { t } = useTranslation();
  return <IconButton icon="search-outline" label={t('search')} href="/search" />;
}

export const headerButtons = [{ Component: SearchButton, order: 10, show: (can) => groupsFor(can).length > 0 }];
export const background = [{ Component: QuickFind, show: (_, me) => me.kind === 'staff' }];
