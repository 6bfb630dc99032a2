import { useTranslation } from 'react-i18next';
import { isReturn, sideOf } from '#domain/documents.js';
import { SwitchField, useForm } from '@/components';
import { useWarehouseChoices } from '../queries';

export function RestockField({ type }) {
  const { t } = useTranslation('documents');
  const side = sideOf({ type });
  return <SwitchField name="restock" label={t(`return.restock.${side}`)} help={t(`return.restockHelp.${side}`)} />;
}

const WhereStockIsKept = ({ type }) =>
  useWarehouseChoices({ limit: 200 }).items?.length ? <RestockField type={type} /> : null;

function RestockSection({ document }) {
  const hasItems = useForm(({ values }) => values.lines.some((line) => line.itemId));
  return isReturn(document) && hasItems ? <WhereStockIsKept type={document.type} /> : null;
}

// For a return with no invoice, which is written in the ordinary editor.
export const restockSection = {
  Component: RestockSection,
  initialValues: (document) => isReturn(document) && { restock: document.restock ?? true },
};
