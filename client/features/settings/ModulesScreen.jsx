import { useTranslation } from 'react-i18next';
import { MODULES } from '#domain/permissions.js';
import { Card, Screen, SwitchInput, Text } from '@/components';
import { useCan, useMe } from '@/store';
import { useSaveWorkspace } from './queries';

export function ModulesScreen() {
  const { t } = useTranslation('settings');
  const [can, { workspace }, saveWorkspace] = [useCan(), useMe(), useSaveWorkspace()];
  const { enabledModules, version } = workspace;
  const toggle = (module) => (isOn) =>
    saveWorkspace.run({
      version,
      enabledModules: isOn ? [...enabledModules, module] : enabledModules.filter((it) => it !== module),
    });
  return (
    <Screen title={t('modules.title')}>
      <Text>{t('modules.help')}</Text>
      {MODULES.map((module) => (
        <Card key={module}>
          <SwitchInput
            writes
            label={t(`terms:module.${module}`)}
            help={t(`modules.about.${module}`)}
            disabled={saveWorkspace.busy || !can('settings', 'edit')}
            value={enabledModules.includes(module)}
            onChange={toggle(module)}
          />
        </Card>
      ))}
    </Screen>
  );
}
