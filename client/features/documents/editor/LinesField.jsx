import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '#domain/limits.js';
import { isDeduction, summaryOf } from '#domain/pricing/index.js';
import { Card, FieldError, Notice, Section, Text, useForm, useLateValue, useReadForm } from '@/components';
import { LineSummary, Totals } from '../Lines';
import { AddLineButtons } from './AddLineButtons';
import { newLine, priced, pricedValues } from './lineValues';
import { OpenLine } from './OpenLine';

// A browser skips the groups that are out of sight, so a keystroke costs the same however long the document is.
const GROUP = 10;

const ClosedLine = memo(function ClosedLine({ line, error, onOpen }) {
  return (
    <Card
      onPress={onOpen && (() => onOpen({ key: line.key }))}
      className={`mb-2 w-full py-3 ${error ? 'border border-danger' : ''}`}
    >
      <LineSummary line={priced(line)} numberOfLines={2} />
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
function useOpenLine() {
  const errors = useForm((form) => form.errors);
  const [open, setOpen] = useState(null);
  const [seen, setSeen] = useState(errors);
  const problems = problemsIn(errors);
  const keyAtFault = useForm(({ values }) => values.lines[problems[0]?.index]?.key);
  if (seen !== errors) {
    setSeen(errors);
    const isRefusal = Object.keys(errors).length >= Object.keys(seen).length;
    if (isRefusal && keyAtFault) setOpen({ key: keyAtFault, focusOn: problems[0].field });
  }

  // A number that cannot be read exists only in its field, so its line stays open until it is put right.
  const { fields } = useReadForm()();
  const leaveFor = useCallback(
    (next) => {
      const [, unreadable] = [...fields].find(([path, { problem }]) => problem && path.startsWith('lines[')) ?? [];
      if (!unreadable) return setOpen(next);
      // A field gives its reason when it is left, which a tap on a phone does not do.
      unreadable.input.current.blur();
      unreadable.input.current.focus();
    },
    [fields],
  );
  return { open, setOpen: leaveFor, errorOf: (index) => problems.find((problem) => problem.index === index)?.message };
}

const inserted = (lines, index, line) => [...lines.slice(0, index), line, ...lines.slice(index)];
const without = (lines, index) => lines.filter((_, at) => at !== index);

function useLineChanges(document, setOpen) {
  const readForm = useReadForm();
  const [removed, setRemoved] = useState(null);
  function change(rearrange) {
    const { values, setValue } = readForm();
    setValue('lines', rearrange(values.lines));
  }
  return {
    removed,
    add(details, focusOn) {
      const line = newLine(details);
      change((lines) => inserted(lines, lines.filter((it) => !isDeduction(it)).length, line));
      setOpen({ key: line.key, focusOn });
      setRemoved(null);
    },
    move: (index, step) => change((lines) => inserted(without(lines, index), index + step, lines[index])),
    remove(index) {
      const line = readForm().values.lines[index];
      setRemoved(line.description ? { line, index } : null);
      change((lines) => without(lines, index));
    },
    restore() {
      change((lines) => inserted(lines, removed.index, removed.line));
      setRemoved(null);
    },
  };
}

// The summary stays the same while words are typed.
const LiveTotals = () => <Totals {...useLateValue((values) => summaryOf(pricedValues(values).lines))} />;

// The open line's fields read the form themselves, so here it is only a mark, and typing in it draws no list.
const OPEN = {};

function Lines({ document }) {
  const { t } = useTranslation('documents');
  const { open, setOpen, errorOf } = useOpenLine();
  const lines = useForm(({ values }) => values.lines.map((line) => (line.key === open?.key ? OPEN : line)));
  const { removed, add, move, remove, restore } = useLineChanges(document, setOpen);

  const drawLine = (line, index) =>
    line === OPEN ? (
      <OpenLine
        key={open.key}
        index={index}
        isLast={index === lines.length - 1}
        mayBeOptional={document.type === 'proposal'}
        focusOn={open.focusOn}
        onMove={move}
        onRemove={remove}
        onClose={() => setOpen(null)}
      />
    ) : (
      <ClosedLine key={line.key} line={line} error={errorOf(index)} onOpen={isDeduction(line) ? undefined : setOpen} />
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
        <View className="many-rows -mb-2">
          {Array.from({ length: Math.ceil(rows.length / GROUP) }, (_, at) => (
            <View key={at}>{rows.slice(at * GROUP, (at + 1) * GROUP)}</View>
          ))}
        </View>
      ) : null}
      <FieldError name="lines" />
      {lines.length < LIMITS.documentLines ? (
        <AddLineButtons type={document.type} withItems={!document.isDeposit} onAdd={add} />
      ) : null}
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
