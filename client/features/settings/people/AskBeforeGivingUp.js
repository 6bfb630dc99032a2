import { useTranslation } from 'react-i18next';
import { confirm, useAskFirst } from '@/components';
import { useMe } from '@/store';

// For a form that changes an account's role or status. Nobody can give back to themselves what they give up.
export function AskBeforeGivingUp({ changeOf }) {
  const { t } = useTranslation('settings');
  const me = useMe();
  useAskFirst(({ values }) => {
    const { id, status, roleId } = changeOf(values);
    const step = (status === 'disabled' && 'disableSelf') || (roleId && roleId !== me.roleId && 'demoteSelf');
    if (id !== me.id || !step) return true;
    const question = { title: t(`people.${step}.title`), message: t(`people.${step}.message`), danger: true };
    return confirm({ ...question, confirmLabel: t(`people.${step}.confirm`) });
  });
  return null;
}
