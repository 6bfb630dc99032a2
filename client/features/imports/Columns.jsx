import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, MenuRow, SelectInput, Sheet, useSheet } from '@/components';

const nameOf = (heading, index, t) => heading || t('columns.unnamed', { number: index + 1 });

function Matching({ sheet, preview: { columns, fields }, onChoose }) {
  const { t } = useTranslation('importing');
  const [chosen, setChosen] = useState(columns.map(({ field }) => field ?? ''));
  const options = [{ value: '', label: t('columns.leaveOut') }, ...fields];
  // A field moves to the column that it is chosen for.
  const choose = (index, field) => setChosen(chosen.map((it, at) => (at === index ? field : it === field ? '' : it)));
  function apply() {
    sheet.hide();
    // A lone comma says that no column is used, where nothing at all would ask for the automatic matching.
    onChoose({ columns: `${chosen.join(',')},` });
  }
  return (
    <Sheet
      {...sheet.props}
      title={t('columns.title')}
      footer={<Button writes title={t('columns.apply')} onPress={apply} />}
    >
      {columns.map(({ heading, example }, index) =>
        example ? (
          <SelectInput
            key={index}
            label={nameOf(heading, index, t)}
            help={t('columns.example', { example })}
            options={options}
            value={chosen[index]}
            onChange={(field) => choose(index, field)}
          />
        ) : null,
      )}
    </Sheet>
  );
}

export function Columns({ preview, onChoose, disabled }) {
  const { t } = useTranslation('importing');
  const sheet = useSheet();
  // Among headings, a column without one holds a report's captions.
  const hasHeadings = preview.columns.some(({ heading }) => heading);
  const unused = preview.columns.flatMap(({ heading, field, example }, index) =>
    example && !field && (heading || !hasHeadings) ? nameOf(heading, index, t) : [],
  );
  const named = [...unused.slice(0, 4), ...(unused.length > 4 ? ['…'] : [])].join(', ');
  return (
    <>
      <MenuRow
        icon="git-compare-outline"
        label={t('columns.title')}
        detail={unused.length ? t('columns.unused', { named }) : t('columns.allUsed')}
        disabled={disabled}
        onPress={sheet.show}
      />
      <Matching key={JSON.stringify(preview.columns)} {...{ sheet, preview, onChoose }} />
    </>
  );
}
