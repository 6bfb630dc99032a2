import { useTranslation } from 'react-i18next';
import { newWorkspaceSchema } from '#domain/schemas/workspace.js';
import { FormSheet } from '@/components';
import { useSaveWorkspace } from '@/features/settings/queries';
import { useMe } from '@/store';
import { CountryChoice, unansweredIn } from './CountryChoice';

const choiceSchema = newWorkspaceSchema.pick(['country', 'region', 'taxRegistered']);

export function CountrySheet(sheet) {
  const { t } = useTranslation('country');
  const [{ workspace }, saveWorkspace] = [useMe(), useSaveWorkspace()];
  const { country, region, taxRegistered, defaultLanguage } = workspace;
  return (
    <FormSheet
      {...sheet}
      title={t('choose')}
      schema={choiceSchema}
      initialValues={{ country, region, defaultLanguage, ...(country && { taxRegistered }) }}
      validate={(values) => ({ ...unansweredIn(values, t), country: !values.country && t('validation:required') })}
      onSubmit={(value) => saveWorkspace.run({ ...value, offersCountry: false })}
    >
      <CountryChoice />
    </FormSheet>
  );
}
