import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, DecimalField, MoneyField, MoreOptions, Pills, SwitchField, useForm, useReadForm } from '@/components';
import { useMe } from '@/store';
import { withListedPrice } from './itemPrices';
import { changeLines } from './useLineTaxes';

const DISCOUNTS = ['discountPercent', 'discountAmount'];
const discountIn = ({ values }) => DISCOUNTS.find((name) => values[name]);

function WholeDiscount() {
  const { t } = useTranslation('documents');
  const [used, readForm] = [useForm(discountIn), useReadForm()];
  const [kind, setKind] = useState(DISCOUNTS[0]);
  if (used && used !== kind) setKind(used);
  function choose(next) {
    if (next !== kind) readForm().setValue(kind, 0);
    setKind(next);
  }
  const field = { name: kind, label: t('pricing.discount'), emptyValue: 0, onSubmitEditing: () => {} };
  return (
    <View className="gap-1">
      {kind === 'discountPercent' ? <DecimalField {...field} suffix="%" /> : <MoneyField {...field} />}
      <Pills
        wrap
        label={t('pricing.discountKind')}
        options={DISCOUNTS.map((value) => ({ value, label: t(`pricing.${value}`) }))}
        value={kind}
        onChange={choose}
      />
    </View>
  );
}

// What applies to all the lines. An invoice for a proposal includes tax as that did, since it deducts its deposits.
export function PricingOptions({ document, onAddHeading }) {
  const { t } = useTranslation('documents');
  const [readForm, { workspace }] = [useReadForm(), useMe()];
  const isUnusual = ({ pricesIncludeTax }) => pricesIncludeTax && !workspace.pricesIncludeTax;
  const isUsed = useForm((form) => Boolean(discountIn(form) || isUnusual(form.values)));
  function includeTax(isOn) {
    readForm().setValue('pricesIncludeTax', isOn);
    changeLines(readForm(), withListedPrice);
  }
  return (
    <MoreOptions isUsed={isUsed} title={t('pricing.more')}>
      {onAddHeading ? (
        <Button small variant="secondary" icon="text-outline" title={t('line.addHeading')} onPress={onAddHeading} />
      ) : null}
      <SwitchField
        name="pricesIncludeTax"
        label={t('pricing.includeTax')}
        disabled={Boolean(document.proposalId)}
        onChange={includeTax}
      />
      <WholeDiscount />
    </MoreOptions>
  );
}
