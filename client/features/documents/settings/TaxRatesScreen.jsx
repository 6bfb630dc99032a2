import { useTranslation } from 'react-i18next';
import { recoversTax } from '#domain/pricing/index.js';
import { Badge, ListRow, ListScreen, Text, useSheet } from '@/components';
import { useCan, useFormat, useMe } from '@/store';
import { useTaxRates } from '../queries';
import { TaxHabits } from './TaxHabits';
import { TaxRateSheet } from './TaxRateSheet';

const COLUMNS = [
  { key: 'name', kind: 'name' },
  { key: 'subtitle', kind: 'text', heading: 'category' },
  { key: 'badge', kind: 'badge', heading: null },
  { key: 'figure', kind: 'quantity', heading: 'rate' },
];

export function TaxRatesScreen() {
  const { t } = useTranslation('documents');
  const [can, { decimal }, query, sheet] = [useCan(), useFormat(), useTaxRates(), useSheet()];
  const { workspace } = useMe();
  const shown = query.items?.find(({ id }) => id === sheet.value) ?? { name: '', isDefault: !query.items?.length };
  function kindOf({ name, category, recoverable }) {
    if (category === 'standard')
      return recoverable || !recoversTax(workspace) ? undefined : t('taxRates.notRecoverable');
    const kind = t(`terms:taxCategory.${category}`);
    return kind.toLowerCase() === name.toLowerCase() ? undefined : kind;
  }
  return (
    <ListScreen
      title={t('taxRates.title')}
      query={query}
      header={
        <>
          {can('settings', 'edit') ? <TaxHabits /> : null}
          {query.items?.length ? <Text variant="detail">{t('taxRates.unaffected')}</Text> : null}
        </>
      }
      create={can('settings', 'create') && { label: t('taxRates.new'), onPress: sheet.show }}
      empty={{ icon: 'calculator-outline', title: t('taxRates.empty') }}
      columns={COLUMNS}
      renderItem={(tax) => (
        <ListRow
          title={tax.name}
          subtitle={kindOf(tax)}
          value={t('taxRates.percent', { percent: decimal(tax.rate) })}
          badge={tax.isDefault ? <Badge tone="accent" label={t('taxRates.default')} /> : null}
          onPress={can('settings', 'edit') ? () => sheet.show(tax.id) : undefined}
        />
      )}
    >
      {sheet.props.open ? <TaxRateSheet taxRate={shown} onClose={sheet.hide} /> : null}
    </ListScreen>
  );
}
