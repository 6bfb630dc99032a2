import { useTranslation } from 'react-i18next';
import { MODULES } from '#domain/permissions.js';
import { Card, onlyFor, Screen, SwitchInput, Text } from '@/components';
import { useMe } from '@/store';
import { useSaveWorkspace } from './queries';

function Modules() {
  const { t } = useTranslation('settings');
  const [{ workspace }, saveWorkspace] = [useMe(), useSaveWorkspace()];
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
            disabled={saveWorkspace.busy}
            value={enabledModules.includes(module)}
            onChange={toggle(module)}
          />
        </Card>
      ))}
    </Screen>
  );
}

export const ModulesScreen = onlyFor('settings', 'edit', Modules);
