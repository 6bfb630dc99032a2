import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HEX_COLOR, paletteOf, PDF_LAYOUTS } from '#domain/look.js';
import { workspaceSchema } from '#domain/schemas/workspace.js';
import { Button, ChoiceField, FormScreen, MenuRow, onlyFor, Text, TextField, Touchable, useForm } from '@/components';
import { useSaveSettings } from '@/features/settings/useSaveSettings';
import { useMe } from '@/store';
import { MiniPage } from './MiniPage';
import { openSample } from './queries';

const schema = workspaceSchema.pick(['brandColor', 'pdfLayout']);

// Colours for her to choose from, and none of the app's own.
const SWATCHES = {
  none: null,
  blue: '#1d4ed8',
  teal: '#0f766e',
  green: '#4d7c0f',
  yellow: '#facc15',
  red: '#b91c1c',
  purple: '#7e22ce',
};

function Swatches({ chosen, onChoose }) {
  const { t } = useTranslation('brand');
  return (
    <View role="radiogroup" aria-label={t('color')} className="flex-row flex-wrap">
      {Object.entries(SWATCHES).map(([name, hex]) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={t(`swatch.${name}`)}
          aria-checked={hex === chosen}
          onPress={() => onChoose(hex ?? '')}
          className={`h-11 w-11 rounded-full border-2 p-1 ${hex === chosen ? 'border-title' : 'border-transparent'}`}
        >
          <View
            className="flex-1 rounded-full border border-line"
            style={{ backgroundColor: hex ?? paletteOf(null).light.fill }}
          />
        </Touchable>
      ))}
    </View>
  );
}

function Choices() {
  const { t } = useTranslation('brand');
  const { values, setValue } = useForm();
  const { pdfLayout } = values;
  const brandColor = HEX_COLOR.test(values.brandColor) ? values.brandColor.toLowerCase() : null;
  const layouts = PDF_LAYOUTS.map((value) => ({ value, label: t(`layout.${value}`) }));
  return (
    <>
      <MiniPage layout={pdfLayout} brandColor={brandColor} />
      <ChoiceField name="pdfLayout" hideLabel label={t('layout.title')} options={layouts} />
      <Swatches chosen={brandColor} onChoose={(hex) => setValue('brandColor', hex)} />
      <TextField name="brandColor" kind="code" label={t('color')} help={t('colorHelp')} />
      <Button
        writes
        small
        variant="outline"
        icon="document-text-outline"
        title={t('openSample')}
        onPress={() => openSample(t('sample.title'), { brandColor, pdfLayout })}
      />
      <MenuRow icon="image-outline" label={t('logoAndAddress')} href="/settings/workspace" />
      <Text variant="detail">{t('issuedStay')}</Text>
    </>
  );
}

function BrandForm() {
  const { t } = useTranslation('brand');
  const [{ workspace }, submit] = [useMe(), useSaveSettings()];
  return (
    <FormScreen
      title={t('title')}
      schema={schema}
      initialValues={{ brandColor: workspace.brandColor ?? '', pdfLayout: workspace.pdfLayout }}
      version={workspace.version}
      draftKey="brand"
      onSubmit={submit}
    >
      <Choices />
    </FormScreen>
  );
}

export const BrandScreen = onlyFor('settings', 'edit', BrandForm);
