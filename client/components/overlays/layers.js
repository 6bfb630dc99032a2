import { useEffect, useId } from 'react';
import { create } from 'zustand';
import { modalClosed } from './modalPause';

export const ROOT_LAYER = 'root';

// The open sheets, lowest first. iOS shows a modal only from inside the top one, so confirmations and toasts go there.
export const useLayers = create(() => ({ layers: [ROOT_LAYER], question: null, Cover: null }));

export function useLayer() {
  const id = useId();
  useEffect(() => {
    useLayers.setState(({ layers }) => ({ layers: [...layers, id] }));
    return () => useLayers.setState(({ layers }) => ({ layers: layers.filter((other) => other !== id) }));
  }, [id]);
  return id;
}

export const OTHER_ANSWER = 'other';

// Answers true or false, or OTHER_ANSWER for the button that `otherLabel` adds.
// With `onConfirm`, the sheet stays open and busy until that has succeeded.
export async function confirm(options) {
  useLayers.getState().question?.resolve(false);
  const isConfirmed = await new Promise((resolve) => {
    useLayers.setState({ question: { ...options, resolve } });
  });
  await modalClosed();
  return isConfirmed;
}

export function answerQuestion(isConfirmed) {
  useLayers.getState().question?.resolve(isConfirmed);
  useLayers.setState({ question: null });
}
