import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Button } from '../Button';
import { Content } from '../Card';
import { CoverFrame } from './Cover';
import { answerQuestion, OTHER_ANSWER, ROOT_LAYER, useLayers } from './layers';
import { SheetFrame } from './SheetFrame';
import { SheetPanel } from './SheetPanel';
import { Toasts } from './Toasts';

const decline = () => answerQuestion(false);

// iOS freezes when a modal closes together with one above it, so there a question shares the modal of its sheet.
const WithinSheet = ({ above, ...panel }) => (
  <View aria-modal className="absolute inset-0">
    <SheetPanel {...panel} />
    {above}
  </View>
);

function Question({ Frame, title, message, confirmLabel, otherLabel, cancelLabel, danger, onConfirm }) {
  const { t } = useTranslation();
  async function accept() {
    await onConfirm?.();
    answerQuestion(true);
  }
  return (
    <Frame title={title} onClose={decline} above={<Toasts />}>
      <Content className="pb-2">{message}</Content>
      <Button
        title={confirmLabel ?? t('confirm')}
        variant={danger ? 'danger' : 'primary'}
        writes={Boolean(onConfirm)}
        onPress={accept}
      />
      {otherLabel ? <Button title={otherLabel} variant="outline" onPress={() => answerQuestion(OTHER_ANSWER)} /> : null}
      <Button title={cancelLabel ?? t('cancel')} variant="secondary" onPress={decline} />
    </Frame>
  );
}

// The cover, the confirmation and the toasts, drawn by whichever layer is on top.
export function Overlays({ layer = ROOT_LAYER }) {
  const { layers, question, Cover } = useLayers();
  if (layers.at(-1) !== layer) return null;
  const Frame = Platform.OS === 'ios' && layer !== ROOT_LAYER ? WithinSheet : SheetFrame;
  const top = question ? <Question {...question} Frame={Frame} /> : <Toasts />;
  if (!Cover) return top;
  return (
    <CoverFrame>
      <Cover />
      {top}
    </CoverFrame>
  );
}
