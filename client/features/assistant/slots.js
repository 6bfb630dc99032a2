import { useAskAboutClient, useAskAboutDocument } from './askAbout';

export const documentActions = [{ hook: useAskAboutDocument }];
export const clientActions = [{ hook: useAskAboutClient }];
