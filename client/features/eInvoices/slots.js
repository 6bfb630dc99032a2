import { IssuedAs } from './IssuedAs';

export const documentSections = [{ Component: IssuedAs, order: 25 }];
