import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '#domain/limits.js';
import { isDeduction } from '#domain/pricing/index.js';
import { Card, FieldError, Notice, Section, Text, useForm, useIsWide, useLateValue } from '@/components';
import { BaseTotal } from '@/features/currencies/CurrencyFields';
import { LineSummary, Totals, totalsOf } from '../Lines';
import { AddLineButtons } from './AddLineButtons';
import { ClosedGridLine, GridHead } from './grid/GridRows';
import { useGrid } from './grid/useGrid';
import { priced, pricedValues } from './lineValues';
import { OpenLine } from './OpenLine';
import { PricingOptions } from './PricingOptions';
import { inserted, useLineChanges, useOpenLine } from './useLineList';
import { useTodaysTaxes } from './useLineTaxes';

// A browser skips the groups that are out of sight, so a keystroke costs the same however long the document is.
const GROUP = 10;

const ClosedLine = memo(function ClosedLine({ line, includesTax, error, onOpen }) {
  return (
    <Card
      onPress={onOpen && (() => onOpen({ key: line.key }))}
      className={`mb-2 w-full py-3 ${error ? 'border border-danger' : ''}`}
    >
      <LineSummary line={priced(line)} includesTax={includesTax} numberOfLines={2} />
      {error ? (
        <Text variant="detail" tone="bad">
          {error}
        </Text>
      ) : null}
    </Card>
  );
});

// The summary stays the same while words are typed.
function LiveTotals() {
  const totals = useLateValue((values) => totalsOf(pricedValues(values).lines, values));
  const exchangeRate = useForm(({ values }) => values.exchangeRate);
  return (
    <>
      <Totals {...totals} />
      <BaseTotal total={totals.total} exchangeRate={exchangeRate} />
    </>
  );
}

// The open line's fields read the form themselves, so here it is only a mark, and typing in it draws no list.
const OPEN = {};

function Lines({ document }) {
  const { t } = useTranslation('documents');
  const { open, setOpen, errorOf } = useOpenLine();
  const lines = useForm(({ values }) => values.lines.map((line) => (line.key === open?.key ? OPEN : line)));
  const includesTax = useForm(({ values }) => values.pricesIncludeTax);
  const { removed, add, move, remove, restore } = useLineChanges(setOpen);
  const hasRoom = lines.length < LIMITS.documentLines;
  const addHeading = () => add({ kind: 'heading' }, 'description');
  const isGrid = useIsWide();
  const grid = useGrid({ isShown: isGrid, open, setOpen, add });
  const Closed = isGrid ? ClosedGridLine : ClosedLine;
  useTodaysTaxes();

  const drawLine = (line, index) =>
    line === OPEN ? (
      <OpenLine
        key={open.key}
        index={index}
        isLast={index === lines.length - 1}
        mayBeOptional={document.type === 'proposal'}
        focusOn={open.focusOn}
        onStep={isGrid ? grid.step : undefined}
        onMove={move}
        onRemove={remove}
        onClose={() => setOpen(null)}
      />
    ) : (
      <Closed
        key={line.key}
        line={line}
        includesTax={includesTax}
        error={errorOf(index)}
        onOpen={isDeduction(line) ? undefined : setOpen}
      />
    );
  const drawn = lines.map(drawLine);
  const undo = (
    <View key="undo" className="mb-2">
      <Notice message={t('line.removed')} action={{ label: t('line.undo'), onPress: restore }} />
    </View>
  );
  const rows = removed ? inserted(drawn, removed.index, undo) : drawn;

  return (
    <>
      {rows.length ? (
        <View id={grid.id} className={`many-rows ${isGrid ? 'low-rows' : '-mb-2'}`}>
          {isGrid ? (
            <View>
              <GridHead includesTax={includesTax} />
            </View>
          ) : null}
          {Array.from({ length: Math.ceil(rows.length / GROUP) }, (_, at) => (
            <View key={at}>{rows.slice(at * GROUP, (at + 1) * GROUP)}</View>
          ))}
        </View>
      ) : null}
      {isGrid && rows.length ? <Text variant="caption">{t('line.gridHelp')}</Text> : null}
      <FieldError name="lines" />
      {hasRoom ? <AddLineButtons type={document.type} withItems={!document.isDeposit} onAdd={add} /> : null}
      {document.isDeposit ? null : <PricingOptions document={document} onAddHeading={hasRoom && addHeading} />}
      {lines.length ? <LiveTotals /> : null}
    </>
  );
}

// `document` is the saved draft, or just { type }.
export function LinesField({ document }) {
  const { t } = useTranslation('documents');
  return (
    <Section title={t('lines')}>
      <Lines document={document} />
    </Section>
  );
}
