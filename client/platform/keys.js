// A phone has no shortcuts, and its links open in the app.
export const watchKeys = () => () => {};
export function focusElement() {}
export const watchPaste = () => () => {};
export const opensInNewTab = () => false;
