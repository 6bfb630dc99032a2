import { useTranslation } from 'react-i18next';
import { packageNamesOf } from '#domain/pricing/index.js';
import { CheckboxField, MoreOptions, Pills, TextField, useForm, useReadForm } from '@/components';

// What a proposal's client may choose about a line: to leave it out, or to pick the package that it is in.
export function LineChoiceFields({ index, ...input }) {
  const { t } = useTranslation('documents');
  const [readForm, path] = [useReadForm(), `lines[${index}].packageName`];
  const name = useForm(({ values }) => values.lines[index]?.packageName ?? '');
  const others = useForm(({ values }) => packageNamesOf(values.lines.filter((_, at) => at !== index)));
  return (
    <>
      {name ? null : <CheckboxField name={`lines[${index}].optional`} label={t('line.makeOptional')} />}
      <MoreOptions title={t('line.putInPackage')} isUsed={Boolean(name) || others.length > 0}>
        <TextField {...input} name={path} label={t('line.package')} help={t('line.packageHelp')} />
        {others.length ? (
          <Pills
            wrap
            label={t('line.otherPackages')}
            options={others.map((value) => ({ value, label: value }))}
            value={name}
            onChange={(picked) => readForm().setValue(path, picked)}
          />
        ) : null}
      </MoreOptions>
    </>
  );
}
