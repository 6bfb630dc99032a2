import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fold } from '#domain/text.js';
import { Icon } from '../Icon';
import { Sheet, useSheet } from '../overlays/Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { boxClass, FieldFrame } from './FieldFrame';
import { OptionRow, PickerSheet } from './PickerSheet';

const SEARCH_FROM = 12;

// Looks like an input, and is named "Label: choice" for screen readers.
function Opener({ text, icon, placeholder, onPress, disabled, writes, label, hideLabel, help, error, className }) {
  const { t } = useTranslation();
  const shown = text || placeholder || t('form.choose');
  return (
    <FieldFrame {...{ label, hideLabel, help, error, className }}>
      <Touchable
        wide
        aria-label={`${label}: ${shown}`}
        {...{ onPress, disabled, writes }}
        dims={!disabled}
        className={`px-3 py-2 ${boxClass({ error, disabled })}`}
      >
        {icon ? <Icon name={icon} /> : null}
        <Text tone={text ? 'title' : 'muted'} numberOfLines={2} className="flex-1">
          {shown}
        </Text>
        {disabled ? null : <Icon name="chevron-down" size={18} />}
      </Touchable>
    </FieldFrame>
  );
}

// One of a fixed list of { value, label, detail }. A long list gets a search.
export function SelectInput({ options, value, onChange, ...opener }) {
  const sheet = useSheet();
  const rows = options.map((option) => ({
    id: String(option.value ?? ''),
    option,
    label: option.label,
    detail: option.detail,
  }));
  const selectedId = String(value ?? '');
  const matching = ({ q }) => ({
    items: rows.filter((row) => fold([row.label, row.detail, row.option.keywords].join(' ')).includes(fold(q))),
  });
  const pick = ({ option }) => {
    sheet.hide();
    return onChange(option.value);
  };
  return (
    <>
      <Opener {...opener} text={rows.find(({ id }) => id === selectedId)?.label} onPress={sheet.show} />
      {rows.length >= SEARCH_FROM ? (
        <PickerSheet
          {...sheet.props}
          title={opener.label}
          useOptions={matching}
          describe={(row) => row}
          selectedId={selectedId}
          onPick={pick}
        />
      ) : (
        <Sheet {...sheet.props} title={opener.label}>
          <View className="gap-2">
            {rows.map((row) => (
              <OptionRow key={row.id} {...row} selected={row.id === selectedId} onPress={() => pick(row)} />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

// One record of a list on the server. `value` is its id, and `valueLabel` names a record that was chosen earlier.
export function PickerInput({
  value,
  valueLabel,
  onChange,
  onPick,
  useOptions,
  describe,
  noneLabel,
  addLabel,
  renderAdd,
  startsOpen,
  ...opener
}) {
  const [sheet, adding] = [useSheet(startsOpen), useSheet()];
  const [picked, setPicked] = useState(null);
  const labelOfPicked = picked && picked.id === value ? (describe?.(picked).label ?? picked.name) : undefined;

  function pick(record) {
    adding.hide();
    setPicked(record);
    onPick?.(record);
    return onChange?.(record?.id ?? null, record);
  }

  return (
    <>
      <Opener
        placeholder={noneLabel}
        {...opener}
        text={value ? (labelOfPicked ?? valueLabel ?? '…') : null}
        onPress={sheet.show}
      />
      <PickerSheet
        {...sheet.props}
        {...{ useOptions, describe, noneLabel, addLabel }}
        title={opener.label}
        selectedId={value}
        onPick={pick}
        onAdd={renderAdd && adding.show}
      />
      {adding.props.open ? renderAdd({ text: adding.value, onClose: adding.hide, onCreated: pick }) : null}
    </>
  );
}
