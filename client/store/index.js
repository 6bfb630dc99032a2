export { accountStorage } from './accountStorage';
export { useOnline } from './connection';
export { InCurrency } from './currency';
export { useFormat } from './format';
export { useCan, useMe } from './session';
export { showError, toast } from './toasts';
