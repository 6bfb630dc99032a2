import { useEffect, useState } from 'react';
import { Modal } from 'react-native';
import { RowContext } from '../rowContext';
import { MODAL_PAUSE } from './modalPause';
import { SheetPanel } from './SheetPanel';

// An iPhone would otherwise turn upright for every sheet.
const ORIENTATIONS = ['portrait', 'landscape'];

export function SheetFrame({ Panel = SheetPanel, isCovered, above, ...panel }) {
  const [visible, setVisible] = useState(!MODAL_PAUSE);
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
      onRequestClose={panel.onClose}
      aria-label={panel.title}
      aria-hidden={isCovered}
    >
      <RowContext value={null}>
        <Panel {...panel} />
      </RowContext>
      {above}
    </Modal>
  );
}
