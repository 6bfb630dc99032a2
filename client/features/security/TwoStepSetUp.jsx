import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { codeSchema, passwordSchema } from '#domain/schemas/accounts.js';
import { Button, copy, FormSheet, PasswordField, QrCode, Text, useSheet } from '@/components';
import { openLink } from '@/platform/links';
import { toast } from '@/store';
import { useSession } from '@/store/session';
import { refreshAll, useSetUpTwoStep, useTurnOnTwoStep } from './queries';
import { RecoveryCodesSheet } from './RecoveryCodesSheet';
import { SecondStepField } from './SecondStepField';

function Secret({ secret, uri, qr }) {
  const { t } = useTranslation('security');
  const openApp = () => openLink(uri).catch(() => toast(t('twoStep.noApp'), 'waiting'));
  return (
    <>
      <Text>{t('twoStep.scan')}</Text>
      <QrCode {...qr} label={t('twoStep.qr')} />
      <Text selectable variant="detail" className="text-center" testID="two-step-secret">
        {secret.match(/.{1,4}/g).join(' ')}
      </Text>
      <Button small variant="secondary" icon="copy-outline" title={t('twoStep.copyKey')} onPress={() => copy(secret)} />
      {Platform.OS === 'web' ? null : (
        <Button small variant="secondary" title={t('twoStep.openApp')} onPress={openApp} />
      )}
    </>
  );
}

// The recovery codes must stay until they are read. So a screen keeps this `hidden` once two-step is on, and the gate is held.
export function TwoStepSetUp({ hidden, isGate }) {
  const { t } = useTranslation('security');
  const [asking, scanning, showing] = [useSheet(), useSheet(), useSheet()];
  const [setUp, turnOn] = [useSetUpTwoStep(), useTurnOnTwoStep()];
  const holdsGate = isGate && (scanning.props.open || showing.props.open);
  useEffect(() => {
    useSession.setState({ holdsTwoStepGate: Boolean(holdsGate) });
    return () => useSession.setState({ holdsTwoStepGate: false });
  }, [holdsGate]);
  return (
    <>
      {hidden ? null : <Button writes title={t('twoStep.setUp')} onPress={asking.show} />}
      <FormSheet
        {...asking.props}
        title={t('twoStep.title')}
        submitLabel={t('twoStep.next')}
        schema={passwordSchema}
        initialValues={{ password: '' }}
        onSubmit={async (value) => scanning.show(await setUp.run(value))}
      >
        <PasswordField name="password" label={t('auth:password')} />
      </FormSheet>
      <FormSheet
        {...scanning.props}
        title={t('twoStep.addToApp')}
        submitLabel={t('twoStep.turnOn')}
        schema={codeSchema}
        initialValues={{ code: '' }}
        onSubmit={async (value) => showing.show((await turnOn.run(value)).recoveryCodes)}
      >
        {scanning.value ? <Secret {...scanning.value} /> : null}
        <SecondStepField keyboardType="number-pad" help={t('twoStep.firstCode')} />
      </FormSheet>
      <RecoveryCodesSheet {...showing.props} codes={showing.value} onClose={() => (showing.hide(), refreshAll())} />
    </>
  );
}
