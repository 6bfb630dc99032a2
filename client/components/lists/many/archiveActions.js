// Archiving and restoring, for rows with `archived`. `save` is a write that takes { id, archived }.
// `warning` says what else archiving does.
export const archiveActions = (save, t, warning) =>
  [true, false].map((archived) => ({
    icon: archived ? 'archive-outline' : 'arrow-undo-outline',
    label: t(archived ? 'common:many.archive' : 'common:many.restore'),
    whyNot: (row) => row.archived === archived && t('common:many.alreadySo'),
    question: ({ length: count }) =>
      [t(`common:many.${archived ? 'archive' : 'restore'}Question`, { count }), archived && warning]
        .filter(Boolean)
        .join(' '),
    each: ({ id }) => save.run({ id, archived }),
  }));
