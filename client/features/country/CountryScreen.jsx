import { useTranslation } from 'react-i18next';
import { countryName } from '#domain/countries/names.js';
import { presetOf, regionsOf } from '#domain/countries/presets.js';
import { NUMBER_FIELDS } from '#domain/letterhead.js';
import { formatPercent } from '#domain/money.js';
import { workspaceSchema } from '#domain/schemas/workspace.js';
import {
  ChoiceField,
  FormScreen,
  MenuRow,
  onlyFor,
  Section,
  SelectField,
  Text,
  TextField,
  useSheet,
} from '@/components';
import { PAPER_OPTIONS } from '@/config/options';
import { useTaxRates } from '@/features/documents/queries';
import { useSaveSettings } from '@/features/settings/useSaveSettings';
import { useFormat, useMe } from '@/store';
import { CountrySheet } from './CountrySheet';

const settingsSchema = workspaceSchema.pick([...Object.keys(presetOf({}).settings), 'paperSize']);
const FIRSTS = Array.from({ length: 12 }, (_, month) => `${String(month + 1).padStart(2, '0')}-01`);
const UK_TAX_YEAR = '04-06';

function yearStarts(current, locale) {
  const format = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'long', timeZone: 'UTC' });
  const days = [...new Set([...FIRSTS, UK_TAX_YEAR, current])].sort();
  return days.map((value) => ({ value, label: format.format(new Date(`2027-${value}`)) }));
}

function Chosen({ workspace: { country, region, taxRegistered }, onChange }) {
  const { t, i18n } = useTranslation('country');
  const [{ items: taxes = [] }, { locale }] = [useTaxRates(), useFormat()];
  const province = regionsOf(country, i18n.language).find(({ code }) => code === region);
  const place = country && [province?.name, countryName(country, i18n.language)].filter(Boolean).join(', ');
  const named = taxes.map(({ name, rate }) => (rate ? `${name} ${formatPercent(rate, locale)}` : name));
  return (
    <>
      <MenuRow
        writes
        icon="flag-outline"
        label={place || t('choose')}
        detail={country ? t(`status.${taxRegistered}`) : t('chooseHelp')}
        onPress={onChange}
      />
      <MenuRow icon="calculator-outline" label={t('taxes')} detail={named.join(' · ')} href="/tax-rates" />
    </>
  );
}

function CountrySettings() {
  const { t } = useTranslation('country');
  const [{ workspace }, { locale }, submit, choosing] = [useMe(), useFormat(), useSaveSettings(), useSheet()];
  const field = (name) => ({ name, label: t(`field.${name}`) });
  return (
    <>
      <FormScreen
        // Another country fills in other values.
        key={[workspace.country, workspace.region, workspace.taxRegistered].join()}
        title={t('title')}
        schema={settingsSchema}
        initialValues={workspace}
        version={workspace.version}
        onSubmit={submit}
      >
        <Chosen workspace={workspace} onChange={choosing.show} />
        <SelectField
          {...field('fiscalYearStart')}
          icon="calendar-outline"
          options={yearStarts(workspace.fiscalYearStart, locale)}
        />
        <Section title={t('settings:workspace.documents')}>
          <TextField {...field('invoiceTitle')} placeholder={t('terms:type.salesInvoice')} />
          <TextField {...field('invoiceWording')} multiline />
          <ChoiceField name="paperSize" label={t('settings:workspace.paperSize')} options={PAPER_OPTIONS} />
          {NUMBER_FIELDS.map((name) => (
            <TextField key={name} {...field(`${name}Label`)} placeholder={t(`letterhead:${name}`)} />
          ))}
        </Section>
        <Text variant="detail">{t('noCertification')}</Text>
      </FormScreen>
      <CountrySheet {...choosing.props} />
    </>
  );
}

export const CountryScreen = onlyFor('settings', 'edit', CountrySettings);
