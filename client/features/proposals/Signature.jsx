import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Path, Svg } from '@/platform/svg';
import { withChoice } from '#domain/proposals.js';
import { SIGNATURE, SIGNATURE_VIEW, signaturePath, withTouch } from '#domain/signature.js';
import { Button, Card, FieldFrame, KeyValue, Sheet, Text, useColors, useForm, useSheet } from '@/components';
import { Note } from '@/features/documents/Lines';
import { useFormat } from '@/store';

const SHAPE = { aspectRatio: SIGNATURE.width / SIGNATURE.height, pointerEvents: 'none' };

function Ink({ strokes, className }) {
  const { t } = useTranslation('proposals');
  const pen = { stroke: useColors().title, strokeWidth: 4, strokeLinecap: 'round', strokeLinejoin: 'round' };
  return (
    <View role="img" aria-label={t('signature.label')} style={SHAPE} className={className}>
      <Svg width="100%" height="100%" viewBox={SIGNATURE_VIEW}>
        <Path d={signaturePath(strokes)} fill="none" {...pen} />
      </Svg>
    </View>
  );
}

function Pad({ strokes, setStrokes }) {
  const [width, setWidth] = useState(SIGNATURE.width);
  const touching =
    (isFirst) =>
    ({ nativeEvent: { locationX: x, locationY: y } }) =>
      setStrokes((before) => withTouch(before, { x, y, width, isFirst }));
  return (
    <View
      testID="signature-pad"
      className="rounded-lg border border-dashed border-muted bg-card web:cursor-crosshair web:touch-none web:select-none"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={touching(true)}
      onResponderMove={touching(false)}
    >
      <Ink strokes={strokes} />
    </View>
  );
}

// This is what the client holds. The pad is in the footer, where no scrolling takes the finger away.
function SigningSheet({ proposal, onSigned, onClose }) {
  const { t } = useTranslation('proposals');
  const [[strokes, setStrokes], { money }] = [useState([]), useFormat()];
  const footer = (
    <>
      <Pad strokes={strokes} setStrokes={setStrokes} />
      <View className="flex-row flex-wrap gap-2">
        <Button variant="secondary" title={t('signature.clear')} onPress={() => setStrokes([])} className="grow" />
        <Button title={t('done')} disabled={strokes.length === 0} onPress={() => onSigned(strokes)} className="grow" />
      </View>
    </>
  );
  return (
    <Sheet title={t('signature.title', proposal)} onClose={onClose} footer={footer}>
      <KeyValue strong label={t('documents:total')} value={money(proposal.total)} />
      <Note label={t('terms')} text={proposal.terms} />
      <Text variant="detail">{t('signature.help')}</Text>
    </Sheet>
  );
}

export function SignatureField({ proposal }) {
  const { t } = useTranslation('proposals');
  const [{ values, setValue, errors }, sheet] = [useForm(), useSheet()];
  const isSigned = values.signature.length > 0;
  function keep(strokes) {
    setValue('signature', strokes);
    sheet.hide();
  }
  return (
    <FieldFrame error={errors.signature}>
      {isSigned ? <Ink strokes={values.signature} className="w-56 self-center" /> : null}
      <Button
        small
        variant="secondary"
        icon={isSigned ? 'close' : 'create-outline'}
        title={t(isSigned ? 'signature.remove' : 'signature.add')}
        onPress={isSigned ? () => keep([]) : sheet.show}
      />
      {sheet.props.open ? (
        <SigningSheet proposal={withChoice(proposal, values.lineIds)} onSigned={keep} onClose={sheet.hide} />
      ) : null}
    </FieldFrame>
  );
}

export function Signed({ proposal: { signature, answeredBy, answeredAt } }) {
  const { t } = useTranslation('proposals');
  const { instant } = useFormat();
  if (!signature) return null;
  return (
    <Card outlined className="gap-1">
      <Text variant="label">{t('signature.by', { name: answeredBy })}</Text>
      <Ink strokes={signature} className="w-56" />
      <Text variant="detail">{instant(answeredAt)}</Text>
    </Card>
  );
}
