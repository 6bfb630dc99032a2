import { useTranslation } from 'react-i18next';
import { ENCODINGS } from '#domain/encodings.js';
import { Card, Notice, SelectInput } from '@/components';

// Nobody knows their file's encoding, so each choice shows how it would spell a word from the file.
export function Encoding({ preview, options, onChoose, disabled }) {
  const { t } = useTranslation('importing');
  if (!preview.encoding) return null;
  const asked = preview.questions.find(({ name }) => name === 'encoding');
  const choices = preview.encodings.map(({ value, example }) => {
    const name = `${t(`encoding.for.${ENCODINGS[value]}`)} (${value})`;
    return asked && example ? { value, label: example, detail: name } : { value, label: name, detail: example };
  });
  return (
    <Card outlined className="gap-3">
      {asked ? <Notice tone="waiting" message={t('encoding.doubt', { replace: asked })} /> : null}
      <SelectInput
        label={t('encoding.label')}
        options={choices}
        value={options.encoding ?? (asked ? null : preview.encoding)}
        disabled={disabled}
        onChange={(encoding) => onChoose({ encoding })}
      />
    </Card>
  );
}
