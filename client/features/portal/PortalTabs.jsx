import { useTranslation } from 'react-i18next';
import { isModuleOn } from '#domain/permissions.js';
import { TabLayout } from '@/components';
import { useMe } from '@/store';

export const portalHas = (me, module) => isModuleOn(me?.workspace, 'portal') && isModuleOn(me.workspace, module);

// A tab shows once its route file exists in app/(portal)/(home).
export function PortalTabs() {
  const { t } = useTranslation('portal');
  const me = useMe();
  const tab = (name, icon, module) => ({
    name: `my-${name}`,
    label: t(`tabs.${name}`),
    icon,
    hidden: !portalHas(me, module),
  });
  return (
    <TabLayout
      tabs={[
        tab('invoices', 'receipt-outline', 'accounting'),
        tab('proposals', 'ribbon-outline', 'accounting'),
        tab('tickets', 'help-buoy-outline', 'helpdesk'),
        { name: 'my-account', label: t('tabs.account'), person: me.displayName || me.email },
      ]}
    />
  );
}
