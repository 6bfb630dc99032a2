import { useTranslation } from 'react-i18next';
import { workspaceSchema } from '#domain/schemas/workspace.js';
import { FormSheet, MenuRow, TextField } from '@/components';
import { useSaveWorkspace } from '@/features/settings/queries';
import { useMe } from '@/store';

const schema = workspaceSchema.pick(['paymentInstructions']);

export function PayWaySheet(sheet) {
  const { t } = useTranslation('home');
  const [{ workspace }, saveWorkspace] = [useMe(), useSaveWorkspace()];
  return (
    <FormSheet
      {...sheet}
      title={t('firstSteps.payWay.title')}
      schema={schema}
      initialValues={workspace}
      version={workspace.version}
      onSubmit={(value) => saveWorkspace.run(value)}
    >
      <TextField
        name="paymentInstructions"
        multiline
        label={t('settings:workspace.paymentInstructions')}
        help={t('firstSteps.firm.howToPay')}
      />
      <MenuRow icon="card-outline" label={t('firstSteps.payWay.online')} href="/settings/payments" />
    </FormSheet>
  );
}
