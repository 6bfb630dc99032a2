import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { COUNTRIES } from '#domain/countries/presets.js';
import { CURRENCIES } from '#domain/money.js';
import { joinSchema, newWorkspaceSchema } from '#domain/schemas/workspace.js';
import {
  Button,
  CenteredScreen,
  Form,
  SegmentedTabs,
  SelectField,
  SubmitButton,
  TextField,
  useForm,
} from '@/components';
import { currencyOptions, LANGUAGE_OPTIONS } from '@/config/options';
import { CountryChoice, unansweredIn } from '@/features/country/CountryChoice';
import { DeleteAccountLink } from '@/features/settings/DeleteAccount';
import { useInviteCode } from './inviteCode';
import { deviceCurrency, deviceTimeZone } from '@/platform/device';
import { useFormat, useMe } from '@/store';
import { CodeField, useIsByInvitation, withBareCode } from './parts';
import { signOut, useCreateWorkspace, useJoinWorkspace } from './queries';
import { OtherWorkspaces } from './OtherWorkspaces';

function CountryWithCurrency() {
  const { t } = useTranslation('country');
  const { setValue } = useForm();
  const takeCurrency = (country) => COUNTRIES[country] && setValue('currency', COUNTRIES[country].currency);
  return <CountryChoice noneLabel={t('later')} onPick={takeCurrency} />;
}

export function CreateWorkspace() {
  const { t, i18n } = useTranslation('auth');
  const { locale } = useFormat();
  const create = useCreateWorkspace();
  const currencies = useMemo(() => currencyOptions(locale), [locale]);
  const currency = CURRENCIES.includes(deviceCurrency()) ? deviceCurrency() : 'USD';
  const initialValues = { name: '', currency, defaultLanguage: i18n.language, timeZone: deviceTimeZone() };
  return (
    <Form
      schema={newWorkspaceSchema}
      initialValues={initialValues}
      validate={(values) => unansweredIn(values, t)}
      onSubmit={(value) => create.run(value)}
    >
      <TextField name="name" label={t('welcome.name')} icon="business-outline" />
      <CountryWithCurrency />
      <SelectField
        name="currency"
        label={t('welcome.currency')}
        help={t('welcome.currencyHelp')}
        icon="cash-outline"
        options={currencies}
      />
      <SelectField
        name="defaultLanguage"
        label={t('welcome.language')}
        icon="language-outline"
        options={LANGUAGE_OPTIONS}
      />
      <SubmitButton title={t('welcome.create')} className="mt-2" />
    </Form>
  );
}

export function JoinWorkspace({ code = '' }) {
  const { t } = useTranslation('auth');
  const join = useJoinWorkspace();
  return (
    <Form schema={joinSchema} initialValues={{ code }} prepare={withBareCode} onSubmit={(value) => join.run(value)}>
      <CodeField />
      <SubmitButton title={t('welcome.join')} className="mt-2" />
    </Form>
  );
}

export function WelcomeScreen() {
  const { t } = useTranslation('auth');
  const [{ email, removedFrom }, code, isByInvitation] = [useMe(), useInviteCode(), useIsByInvitation()];
  const [chosen, choose] = useState(null);
  const way = chosen ?? (code || removedFrom || isByInvitation ? 'join' : 'create');
  const ways = ['create', 'join'].map((value) => ({ value, label: t(`welcome.${value}Tab`) }));
  const isShutOut = removedFrom && !code && !chosen;
  const heading = isShutOut
    ? { title: t('removed.title'), message: t('removed.message', { email, name: removedFrom }) }
    : { title: t(way === 'join' ? 'welcome.joinTitle' : 'welcome.title'), message: t('welcome.message', { email }) };
  return (
    <CenteredScreen {...heading}>
      <OtherWorkspaces />
      {isShutOut || isByInvitation ? null : <SegmentedTabs options={ways} value={way} onChange={choose} />}
      {way === 'create' ? <CreateWorkspace /> : <JoinWorkspace key={code} code={code} />}
      {isShutOut && !isByInvitation ? (
        <Button variant="link" title={t('removed.startOwn')} onPress={() => choose('create')} />
      ) : null}
      <Button variant="link" title={t('signOut')} onPress={signOut} />
      <DeleteAccountLink />
    </CenteredScreen>
  );
}
