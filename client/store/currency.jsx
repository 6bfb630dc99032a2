import { createContext, useContext } from 'react';

const Currency = createContext(null);

// Every amount drawn or typed below it is in this currency. With none, in the workspace's.
export const InCurrency = ({ currency, children }) => <Currency value={currency}>{children}</Currency>;

export const useShownCurrency = () => useContext(Currency);
