import { useTranslation } from 'react-i18next';
import { bothStepsSchema } from '#domain/schemas/accounts.js';
import {
  FormSheet,
  MenuRow,
  Notice,
  PasswordField,
  QueryScreen,
  Screen,
  Section,
  SwitchInput,
  Text,
  useSheet,
} from '@/components';
import { useMe } from '@/store';
import { Devices } from './Devices';
import { useRenewRecoveryCodes, useRequireTwoStep, useTurnOffTwoStep, useTwoStep } from './queries';
import { RecoveryCodesSheet } from './RecoveryCodesSheet';
import { SecondStepField } from './SecondStepField';
import { TwoStepSetUp } from './TwoStepSetUp';

function BothStepsSheet({ title, help, ...sheet }) {
  const { t } = useTranslation('auth');
  return (
    <FormSheet
      {...sheet}
      title={title}
      submitLabel={title}
      schema={bothStepsSchema}
      initialValues={{ password: '', code: '' }}
    >
      <Text>{help}</Text>
      <PasswordField name="password" label={t('password')} />
      <SecondStepField />
    </FormSheet>
  );
}

function WhileOn({ recoveryCodesLeft }) {
  const { t } = useTranslation('security');
  const [renewing, showing, ending] = [useSheet(), useSheet(), useSheet()];
  const [renew, turnOff] = [useRenewRecoveryCodes(), useTurnOffTwoStep()];
  return (
    <>
      <Notice tone="good" message={t('twoStep.isOn')} />
      <MenuRow
        writes
        icon="list-outline"
        label={t('recovery.renew')}
        detail={t('recovery.left', { left: recoveryCodesLeft })}
        onPress={renewing.show}
      />
      <MenuRow writes danger icon="close-circle-outline" label={t('twoStep.turnOff')} onPress={ending.show} />
      <BothStepsSheet
        {...renewing.props}
        title={t('recovery.renew')}
        help={t('recovery.renewHelp')}
        onSubmit={async (value) => showing.show((await renew.run(value)).recoveryCodes)}
      />
      <BothStepsSheet
        {...ending.props}
        danger
        title={t('twoStep.turnOff')}
        help={t('twoStep.turnOffHelp')}
        onSubmit={(value) => turnOff.run(value)}
      />
      <RecoveryCodesSheet {...showing.props} codes={showing.value} />
    </>
  );
}

function Requirement({ workspace: { name, requiresTwoStep }, hasOwn }) {
  const { t } = useTranslation('security');
  const save = useRequireTwoStep();
  return (
    <SwitchInput
      label={t('twoStep.require', { name })}
      help={t(hasOwn ? 'twoStep.requireHelp' : 'twoStep.ownFirst')}
      value={requiresTwoStep}
      disabled={!hasOwn || save.busy}
      // A failure shows itself.
      onChange={(required) => save.run(required).catch(() => {})}
    />
  );
}

export function SecurityScreen() {
  const { t } = useTranslation('security');
  const { role, workspace } = useMe();
  return (
    <QueryScreen query={useTwoStep()} title={t('title')}>
      {(twoStep) => (
        <Screen title={t('title')}>
          <Section title={t('twoStep.title')}>
            {twoStep.enabled ? <WhileOn {...twoStep} /> : <Text>{t('twoStep.help')}</Text>}
            <TwoStepSetUp hidden={twoStep.enabled} />
            {role?.isOwner ? <Requirement workspace={workspace} hasOwn={twoStep.enabled} /> : null}
          </Section>
          <Devices />
        </Screen>
      )}
    </QueryScreen>
  );
}
