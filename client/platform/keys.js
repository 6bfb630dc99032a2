// A phone has no shortcuts, and its links open in the app.
export const watchKeys = () => () => {};
export function focusElement() {}
export function focusFirstField() {}
export function pressElement() {}
// Nor has it a pointer, so its menus are sheets.
export const placeOfLastPress = null;
export const watchPaste = () => () => {};
export const opensInNewTab = () => false;
