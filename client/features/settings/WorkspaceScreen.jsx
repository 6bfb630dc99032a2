import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isUnknownIn } from '#domain/countries/presets.js';
import { workspaceSchema } from '#domain/schemas/workspace.js';
import {
  Button,
  ChoiceField,
  DecimalField,
  FieldFrame,
  FormScreen,
  MoreOptions,
  onlyFor,
  PickerField,
  Section,
  SelectField,
  ServerImage,
  Text,
  TextField,
  useField,
  useForm,
} from '@/components';
import { currencyOptions, LANGUAGE_OPTIONS, PAPER_OPTIONS } from '@/config/options';
import { AddressFields, NumberFields } from '@/features/parties/PartyFields';
import { pickImage } from '@/platform/pickers';
import { useFormat, useMe } from '@/store';
import { useStorage, useTimeZones, useUpload } from './queries';
import { useSaveSettings } from './useSaveSettings';

const profileSchema = workspaceSchema.omit(['enabledModules', 'brandColor', 'pdfLayout']);

function LogoField({ upload }) {
  const { t } = useTranslation('settings');
  const { value: url, error, onChange } = useField('logoUrl');
  async function choose() {
    const file = await pickImage();
    if (file) onChange((await upload.run(file)).url);
  }
  return (
    <FieldFrame label={t('workspace.logo')} help={t('workspace.logoHelp')} error={error}>
      {url ? <ServerImage url={url} label={t('workspace.logo')} className="h-24 w-full" /> : null}
      <View className="flex-row gap-2">
        <Button
          small
          writes
          variant="secondary"
          icon="image-outline"
          className="grow"
          title={t('workspace.chooseLogo')}
          onPress={choose}
        />
        {url ? <Button small variant="secondary" title={t('remove')} onPress={() => onChange(null)} /> : null}
      </View>
    </FieldFrame>
  );
}

function IbanFields() {
  const { t } = useTranslation('country');
  const isUsed = useForm(({ values: { iban, bic, country } }) => Boolean(iban || bic) || !isUnknownIn(country, 'iban'));
  return (
    <MoreOptions isUsed={isUsed} title={t('addIban')}>
      <TextField name="iban" label={t('field.iban')} kind="code" />
      <TextField name="bic" label={t('field.bic')} kind="code" />
    </MoreOptions>
  );
}

function StorageUse() {
  const { t } = useTranslation('settings');
  const [{ data }, { locale }] = [useStorage(), useFormat()];
  if (!data) return null;
  const [used, limit] = [data.usedBytes, data.limitBytes].map((it) => Math.ceil(it / 2 ** 20).toLocaleString(locale));
  return <Text variant="caption">{t('workspace.storage', { used, limit })}</Text>;
}

function WorkspaceForm() {
  const { t } = useTranslation('settings');
  const [{ workspace }, { locale }, submit, upload] = [useMe(), useFormat(), useSaveSettings(), useUpload()];
  const currencies = useMemo(() => currencyOptions(locale), [locale]);
  const [zone] = useTimeZones({ q: workspace.timeZone }).items ?? [];
  const field = (name) => ({ name, label: t(`workspace.${name}`) });
  return (
    <FormScreen
      title={t('workspace.title')}
      schema={profileSchema}
      initialValues={workspace}
      version={workspace.version}
      draftKey="workspace"
      validate={() => ({ logoUrl: upload.busy && t('helpdesk:stillUploading') })}
      onSubmit={submit}
    >
      <TextField {...field('name')} icon="business-outline" />
      <SelectField
        {...field('currency')}
        icon="cash-outline"
        options={currencies}
        disabled={workspace.currencyFixed}
        help={t('workspace.currencyHelp')}
      />
      <SelectField
        {...field('defaultLanguage')}
        icon="language-outline"
        options={LANGUAGE_OPTIONS}
        help={t('workspace.languageHelp')}
      />
      <PickerField
        {...field('timeZone')}
        icon="time-outline"
        useOptions={useTimeZones}
        valueLabel={zone?.name ?? workspace.timeZone}
      />
      <Section title={t('workspace.letterhead')}>
        <LogoField upload={upload} />
        <TextField {...field('legalName')} />
        <AddressFields ofFirm />
        <TextField {...field('email')} kind="email" />
        <TextField {...field('phone')} kind="phone" />
        <NumberFields />
        <TextField name="footer" label={t('country:field.footer')} help={t('country:footerHelp')} multiline rows={2} />
      </Section>
      <Section title={t('workspace.documents')}>
        <DecimalField {...field('paymentTerms')} suffix={t('workspace.days')} />
        <IbanFields />
        <TextField {...field('paymentInstructions')} multiline />
        <TextField {...field('defaultNotes')} multiline />
        <ChoiceField {...field('paperSize')} options={PAPER_OPTIONS} />
      </Section>
      <StorageUse />
    </FormScreen>
  );
}

export const WorkspaceScreen = onlyFor('settings', 'edit', WorkspaceForm);
