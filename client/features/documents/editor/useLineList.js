import { useCallback, useState } from 'react';
import { isDeduction } from '#domain/pricing/index.js';
import { useForm, useReadForm } from '@/components';
import { isUnusedSpare, newLine } from './lineValues';

const problemsIn = (errors) =>
  Object.entries(errors).flatMap(([path, message]) => {
    const [, index, field] = /^lines\[(\d+)\]\.(\w+)/.exec(path) ?? [];
    return field ? [{ index: Number(index), field, message }] : [];
  });

// One line is open for typing at a time. When a save is refused, the first line at fault opens.
export function useOpenLine() {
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

export const inserted = (lines, index, line) => [...lines.slice(0, index), line, ...lines.slice(index)];
const without = (lines, index) => lines.filter((_, at) => at !== index);

export function useLineChanges(setOpen) {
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
      const lines = readForm().values.lines.filter((it) => !isUnusedSpare(it));
      change(() => inserted(lines, lines.filter((it) => !isDeduction(it)).length, line));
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
