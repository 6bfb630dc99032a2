// The part of the app that a browser fetches after its first screen. A phone has it all from the start.
import { createElement } from 'react';
import { create } from 'zustand';

const useStore = create(() => ({ rest: null, isAwaited: false }));
let importRest = null;
let loading = null;

export function restComesFrom(source) {
  importRest = source;
}

export const loadRest = () => (loading ??= importRest().then((rest) => useStore.setState({ rest, isAwaited: false })));

// For a screen that cannot be drawn without it.
export function awaitRest() {
  useStore.setState(({ rest }) => ({ isAwaited: !rest }));
  loadRest();
}

export const useRest = () => useStore(({ rest }) => rest);

export const useIsRestAwaited = () => useStore(({ isAwaited }) => isAwaited);

// Stands for a component that boot/rest.js exports. Until that has arrived, it draws its `meanwhile` prop.
export const fromRest = (name) =>
  function FromRest({ meanwhile = null, ...props }) {
    const rest = useRest();
    return rest ? createElement(rest[name], props) : meanwhile;
  };
