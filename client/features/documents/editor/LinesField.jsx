import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '#domain/limits.js';
import { isDeduction } from '#domain/proposals.js';
import { Card, FieldError, Notice, Redraw, Section, Text, useForm, useStable } from '@/components';
import { LineSummary, Totals } from '../Lines';
import { AddLineButtons } from './AddLineButtons';
import { newLine, priced } from './lineValues';
import { OpenLine } from './OpenLine';

// Lines are drawn and laid out in groups, so that a keystroke touches one group however long the document is.
const GROUP = 10;

const ClosedLine = memo(function ClosedLine({ line, error, onOpen }) {
  return (
    <Card
      onPress={onOpen && (() => onOpen({ key: line.key }))}
      className={`py-3 ${error ? 'border border-danger' : ''}`}
    >
      <LineSummary line={line} numberOfLines={2} />
      {error ? (
        <Text variant="detail" tone="bad">
          {error}
        </Text>
      ) : null}
    </Card>
  );
});

const problemsIn = (errors) =>
  Object.entries(errors).flatMap(([path, message]) => {
    const [, index, field] = /^lines\[(\d+)\]\.(\w+)/.exec(path) ?? [];
    return field ? [{ index: Number(index), field, message }] : [];
  });

// One line is open for typing at a time. When a save is refused, the first line at fault opens.
function useOpenLine(lines, errors) {
  const [open, setOpen] = useState(null);
  const [seen, setSeen] = useState(errors);
  const problems = problemsIn(errors);
  if (seen !== errors) {
    setSeen(errors);
    const isRefusal = Object.keys(errors).length >= Object.keys(seen).length;
    if (isRefusal && problems.length) setOpen({ key: lines[problems[0].index]?.key, focusOn: problems[0].field });
  }
  return { open, setOpen, errorOf: (index) => problems.find((problem) => problem.index === index)?.message };
}

function useLineChanges(document, setOpen) {
  const {
    values: { lines },
    setValue,
  } = useForm();
  const [removed, setRemoved] = useState(null);
  const insert = (list, index, line) => setValue('lines', [...list.slice(0, index), line, ...list.slice(index)]);
  const without = (index) => lines.filter((_, at) => at !== index);
  return {
    removed,
    add: useStable((details, focusOn) => {
      const line = newLine(details);
      insert(lines, lines.filter((it) => !isDeduction(document, it)).length, line);
      setOpen({ key: line.key, focusOn });
      setRemoved(null);
    }),
    move: useStable((index, step) => insert(without(index), index + step, lines[index])),
    remove: useStable((index) => {
      setRemoved(lines[index].description ? { line: lines[index], index } : null);
      setValue('lines', without(index));
    }),
    restore() {
      insert(lines, removed.index, removed.line);
      setRemoved(null);
    },
  };
}

function Lines({ document }) {
  const { t } = useTranslation('documents');
  const { values, errors } = useForm();
  const lines = values.lines.map(priced);
  const { open, setOpen, errorOf } = useOpenLine(lines, errors);
  const { removed, add, move, remove, restore } = useLineChanges(document, setOpen);
  const lastTaxRate = lines.at(-1)?.taxRate;

  // The open line's fields read the form themselves.
  const shownOf = (line) => (line.key === open?.key ? line.key : line);
  const drawLine = (line, index) =>
    line.key === open?.key ? (
      <OpenLine
        key={line.key}
        index={index}
        isLast={index === lines.length - 1}
        mayBeOptional={document.type === 'proposal'}
        focusOn={open.focusOn}
        onMove={move}
        onRemove={remove}
        onClose={() => setOpen(null)}
      />
    ) : (
      <ClosedLine
        key={line.key}
        line={line}
        error={errorOf(index)}
        onOpen={isDeduction(document, line) ? undefined : setOpen}
      />
    );
  const groups = Array.from({ length: Math.ceil(lines.length / GROUP) }, (_, at) =>
    lines.slice(at * GROUP, (at + 1) * GROUP),
  );

  return (
    <>
      {groups.map((group, at) => (
        <Redraw key={at} on={[errors, lines.length, ...group.map(shownOf)]}>
          {() => (
            <View className={`many-rows gap-2 ${at ? '-mt-1' : ''}`}>
              {group.map((line, index) => drawLine(line, at * GROUP + index))}
            </View>
          )}
        </Redraw>
      ))}
      {removed ? <Notice message={t('line.removed')} action={{ label: t('line.undo'), onPress: restore }} /> : null}
      <FieldError name="lines" />
      {lines.length < LIMITS.documentLines ? (
        <AddLineButtons type={document.type} withItems={!document.isDeposit} lastTaxRate={lastTaxRate} onAdd={add} />
      ) : null}
      {lines.length ? <Totals lines={lines} /> : null}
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
