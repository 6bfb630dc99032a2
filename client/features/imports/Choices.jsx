import { useTranslation } from 'react-i18next';
import { areaOf, INVOICE_TYPE_OF_SIDE } from '#domain/documents.js';
import { Card, ChoiceInput, Notice, SelectInput, SwitchInput } from '@/components';
import { useCan } from '@/store';
import { useWarehouseChoices } from './queries';
import { Rates } from './Rates';

const ANSWERS = {
  dateOrder: ['dayFirst', 'monthFirst'],
  decimalMark: ['point', 'comma'],
  amountsPer: ['line', 'invoice'],
};

// What the file leaves open. An answered question stays, so that the answer can be changed.
function Question({ name, preview, options, onChoose, disabled }) {
  const { t } = useTranslation('importing');
  const asked = preview.questions.find((it) => it.name === name);
  if (!asked && !options[name]) return null;
  return (
    <Card outlined className="gap-3">
      {asked ? <Notice tone="waiting" message={t(`${name}.doubt`, { replace: asked })} /> : null}
      <ChoiceInput
        label={t(`${name}.label`)}
        options={ANSWERS[name].map((value) => ({ value, label: t(`${name}.${value}`) }))}
        value={options[name]}
        disabled={disabled}
        onChange={(value) => onChoose({ [name]: value })}
      />
    </Card>
  );
}

function Warehouse({ preview: { warehouse }, onChoose, disabled }) {
  const { t } = useTranslation('importing');
  const can = useCan();
  const { items = [] } = useWarehouseChoices(Boolean(warehouse?.id) && can('inventory'));
  if (!warehouse) return null;
  if (items.length < 2)
    return <Notice message={t(warehouse.id ? 'warehouse.only' : 'warehouse.new', { name: warehouse.name })} />;
  return (
    <SelectInput
      label={t('warehouse.label')}
      options={items.map(({ id, name }) => ({ value: id, label: name }))}
      value={warehouse.id}
      disabled={disabled}
      onChange={(warehouseId) => onChoose({ warehouseId })}
    />
  );
}

export function Choices({ kind, ...props }) {
  const { t } = useTranslation('importing');
  const can = useCan();
  const { preview, options, onChoose, disabled } = props;
  const sides = {
    clients: ['clientKind', ['customer', 'supplier']],
    invoices: ['type', Object.values(INVOICE_TYPE_OF_SIDE).filter((type) => can(areaOf({ type }), 'create'))],
  };
  const [side, values = []] = sides[kind] ?? [];
  return (
    <>
      {preview.sheets.length > 1 ? (
        <SelectInput
          label={t('sheet')}
          options={preview.sheets.map((name) => ({ value: name, label: name }))}
          value={preview.sheet}
          disabled={disabled}
          onChange={(sheet) => onChoose({ sheet, columns: undefined })}
        />
      ) : null}
      {values.length > 1 && preview[side] ? (
        <ChoiceInput
          label={t('holds.label')}
          options={values.map((value) => ({ value, label: t(`holds.${value}`) }))}
          value={options[side] ?? preview[side]}
          disabled={disabled}
          onChange={(value) => onChoose({ [side]: value })}
        />
      ) : null}
      {Object.keys(ANSWERS).map((name) => (
        <Question key={name} name={name} {...props} />
      ))}
      <Rates {...props} />
      <Warehouse {...props} />
      {preview.type === 'salesInvoice' ? (
        <SwitchInput
          label={t('remind.label')}
          help={t('remind.help')}
          value={Boolean(options.remind)}
          disabled={disabled}
          onChange={(remind) => onChoose({ remind })}
        />
      ) : null}
    </>
  );
}
