import { useTranslation } from 'react-i18next';
import { useCan } from '@/store';
import { EmptyState } from './lists/states';
import { Screen } from './Screen';

// For a screen that reads nothing from the server, and so would be refused only after it had been filled in.
export const onlyFor = (area, action, Allowed) =>
  function Guarded() {
    const { t } = useTranslation();
    if (useCan()(area, action)) return <Allowed />;
    return (
      <Screen back>
        <EmptyState icon="lock-closed-outline" title={t('notAllowed')} />
      </Screen>
    );
  };
