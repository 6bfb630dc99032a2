import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { fromMajorText } from '#domain/money.js';
import { paletteOf } from '#domain/look.js';
import { ServerImage } from '@/components';
import { FONTS, PALETTES } from '@/config/theme';
import { useFormat, useMe } from '@/store';

// Paper is white in the dark too.
const PAPER = PALETTES.light;

const Print = ({ size = 7, color = PAPER.body, bold, align, ...props }) => (
  <Text
    allowFontScaling={false}
    numberOfLines={2}
    style={{
      fontSize: size,
      color,
      textAlign: align,
      flexShrink: 1,
      fontFamily: bold ? FONTS.semibold : FONTS.regular,
    }}
    {...props}
  />
);

const Row = ({ style, children }) => (
  <View className="flex-row items-center justify-between gap-3" style={style}>
    {children}
  </View>
);

function Mark({ color }) {
  const { workspace } = useMe();
  if (!workspace.logoUrl)
    return (
      <Print bold size={11} color={color}>
        {workspace.name}
      </Print>
    );
  return <ServerImage url={workspace.logoUrl} label={workspace.name} className="h-8 w-20 bg-white" />;
}

function Address({ name, lines, align }) {
  return (
    <View className="flex-1">
      <Print bold color={PAPER.title} align={align}>
        {name}
      </Print>
      <Print align={align}>{lines}</Print>
    </View>
  );
}

function Head({ layout, brand }) {
  const { t } = useTranslation('brand');
  const { workspace } = useMe();
  const title = workspace.invoiceTitle || t('terms:type.salesInvoice');
  const firm = { name: workspace.legalName || workspace.name, lines: workspace.address };
  const client = <Address name={t('sample.client')} lines={t('sample.address')} />;
  if (layout === 'letter') {
    return (
      <View className="gap-4 px-5 pt-5">
        <Row>
          <Mark color={brand.text} />
          <Address {...firm} align="right" />
        </Row>
        <View className="w-1/2 flex-row rounded-md border border-dashed p-3" style={{ borderColor: PAPER.muted }}>
          {client}
        </View>
        <Print bold size={12} color={brand.text}>
          {title}
        </Print>
      </View>
    );
  }
  const isBanner = layout === 'banner';
  return (
    <>
      <Row
        style={{ padding: 20, paddingBottom: isBanner ? 20 : 4, backgroundColor: isBanner ? brand.fill : undefined }}
      >
        <Mark color={isBanner ? brand.onFill : PAPER.title} />
        <Print bold size={15} color={isBanner ? brand.onFill : brand.text}>
          {title}
        </Print>
      </Row>
      <View className="flex-row gap-3 px-5">
        <Address {...firm} />
        {client}
      </View>
    </>
  );
}

// A sketch of the printed page, which follows the choices at once.
export function MiniPage({ layout, brandColor }) {
  const { t } = useTranslation('brand');
  const { money, currency } = useFormat();
  const brand = paletteOf(brandColor).light;
  const row = (label, major, style, color) => (
    <Row style={{ padding: 5, ...style }}>
      <Print color={color} bold={Boolean(color)}>
        {label}
      </Print>
      <Print color={color} bold={Boolean(color)}>
        {money(fromMajorText(major, currency))}
      </Print>
    </Row>
  );
  const ruled = { borderBottomWidth: 1, borderColor: PAPER.line };
  return (
    <View
      accessible
      role="img"
      aria-label={t(`layout.${layout}`)}
      className="h-72 w-full max-w-80 gap-3 self-center overflow-hidden rounded-md border border-line bg-white"
    >
      <Head layout={layout} brand={brand} />
      <View className="px-5">
        <View className="h-3" style={{ backgroundColor: brand.tint }} />
        {row(t('sample.work'), '800', ruled)}
        {row(t('sample.materials'), '200', ruled)}
        {row(
          t('documents:total'),
          '1000',
          { backgroundColor: brand.fill, marginTop: 6, marginLeft: '50%' },
          brand.onFill,
        )}
      </View>
    </View>
  );
}
