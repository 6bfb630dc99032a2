import uniqBy from 'lodash/uniqBy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '#domain/limits.js';
import { Checkbox, FieldFrame, MoreOptions, Pills, useField } from '@/components';
import { useTaxNames } from '../useTaxNames';
import { defaultsOf, idsOf, inOrder, keyOf, useSavedTaxes, withIds } from './savedTaxes';

const MOST_TO_WRAP = 3;
const keyOfTaxes = (taxes) => keyOf(idsOf(taxes));

// One tap chooses a saved tax, or the defaults together. `value` is a list of taxes.
export function TaxPills({ value, onChange, label, noneLabel }) {
  const { t } = useTranslation('documents');
  const [saved, namesOf] = [useSavedTaxes(), useTaxNames()];
  const named = [defaultsOf(saved), ...saved.map((tax) => [tax]), value].filter((taxes) => taxes.length);
  const choices = uniqBy(noneLabel ? [[], ...named] : named, keyOfTaxes);
  if (named.length === 0) return null;
  return (
    <Pills
      wrap={choices.length <= MOST_TO_WRAP}
      label={label ?? t('taxRates.title')}
      options={choices.map((taxes) => ({ value: keyOfTaxes(taxes), label: namesOf(taxes) || noneLabel }))}
      value={keyOfTaxes(value)}
      onChange={(key) => onChange(choices.find((taxes) => keyOfTaxes(taxes) === key))}
    />
  );
}

const isCharged = ({ rate }) => rate > 0;
const useCanCombine = () => useSavedTaxes().filter(isCharged).length > 1;

// Ticks the taxes that are charged together. One that charges nothing, such as an exemption, stands alone.
export function TaxCombination({ value, onChange }) {
  const { t } = useTranslation('documents');
  const [saved, namesOf] = [useSavedTaxes(), useTaxNames()];
  const chosen = value.filter(isCharged);
  if (!useCanCombine()) return null;
  function box(tax) {
    const others = chosen.filter(({ id }) => id !== tax.id);
    return (
      <Checkbox
        key={tax.id}
        label={namesOf([tax])}
        value={others.length < chosen.length}
        disabled={others.length >= LIMITS.lineTaxes}
        onChange={(isOn) => onChange(isOn ? inOrder([...others, tax]) : others)}
      />
    );
  }
  return (
    <FieldFrame label={t('taxRates.together', { most: LIMITS.lineTaxes })}>
      <View>{inOrder(uniqBy([...saved.filter(isCharged), ...chosen], 'id')).map(box)}</View>
    </FieldFrame>
  );
}

export function CombineTaxes(choice) {
  const { t } = useTranslation('documents');
  if (!useCanCombine()) return null;
  return (
    <MoreOptions title={t('taxRates.combine')}>
      <TaxCombination {...choice} />
    </MoreOptions>
  );
}

// The form's `taxIds`. With `onlyIfChoice`, a firm that has nothing but its default taxes sees no field.
export function TaxIdsField({ label, help, noneLabel, onlyIfChoice }) {
  const [{ value: ids, error, onChange }, saved] = [useField('taxIds'), useSavedTaxes()];
  const choice = { value: withIds(saved, ids), onChange: (taxes) => onChange(idsOf(taxes)) };
  if (onlyIfChoice && !ids?.length && saved.every((tax) => tax.isDefault)) return null;
  return (
    <>
      <FieldFrame {...{ label, help, error }}>
        <TaxPills {...choice} {...{ label, noneLabel }} />
      </FieldFrame>
      <CombineTaxes {...choice} />
    </>
  );
}
