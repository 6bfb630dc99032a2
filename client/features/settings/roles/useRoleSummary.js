import { useTranslation } from 'react-i18next';
import { AREAS, roleAllows } from '#domain/permissions.js';

// Answers a function that says what a role may see.
export function useRoleSummary() {
  const { t } = useTranslation('settings');
  const areasOf = (role) =>
    AREAS.filter((area) => roleAllows(role, area, 'view')).map((area) => t(`terms:module.${area}`));
  return (role) => (role.isOwner ? t('roles.everything') : areasOf(role).join(', '));
}
