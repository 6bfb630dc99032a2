import { useEffect, useId, useState } from 'react';
import { Modal } from 'react-native';
import { focusFirstField } from '@/platform/keys';
import { useIsWide } from '../layout';
import { RowContext } from '../rowContext';
import { MODAL_PAUSE } from './modalPause';
import { SheetPanel } from './SheetPanel';

// An iPhone would otherwise turn upright for every sheet.
const ORIENTATIONS = ['portrait', 'landscape'];

export function SheetFrame({ Panel = SheetPanel, isCovered, above, ...panel }) {
  const [visible, setVisible] = useState(!MODAL_PAUSE);
  const [bodyId, isWide] = [useId(), useIsWide()];
  useEffect(() => {
    const timer = setTimeout(() => setVisible(true), MODAL_PAUSE);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      visible={visible}
      onShow={() => isWide && focusFirstField(bodyId)}
      onRequestClose={panel.onClose}
      aria-label={panel.title}
      aria-hidden={isCovered}
    >
      <RowContext value={null}>
        <Panel {...panel} bodyId={bodyId} />
      </RowContext>
      {above}
    </Modal>
  );
}
