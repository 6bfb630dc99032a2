import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Content } from '../Card';
import { answerQuestion, ROOT_LAYER, useLayers } from './layers';
import { SheetFrame } from './SheetFrame';
import { Toasts } from './Toasts';

const decline = () => answerQuestion(false);

function Question({ title, message, confirmLabel, cancelLabel, danger, onConfirm }) {
  const { t } = useTranslation();
  async function accept() {
    await onConfirm?.();
    answerQuestion(true);
  }
  return (
    <SheetFrame title={title} onClose={decline} above={<Toasts />}>
      <Content className="pb-2">{message}</Content>
      <Button
        title={confirmLabel ?? t('confirm')}
        variant={danger ? 'danger' : 'primary'}
        writes={Boolean(onConfirm)}
        onPress={accept}
      />
      <Button title={cancelLabel ?? t('cancel')} variant="secondary" onPress={decline} />
    </SheetFrame>
  );
}

// The confirmation and the toasts, drawn by whichever layer is on top.
export function Overlays({ layer = ROOT_LAYER }) {
  const { layers, question } = useLayers();
  if (layers.at(-1) !== layer) return null;
  return question ? <Question {...question} /> : <Toasts />;
}
