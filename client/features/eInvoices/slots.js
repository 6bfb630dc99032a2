import { IssuedAs } from './IssuedAs';
import { ReceivedNotices, ReceivedSection } from './Received';

export const documentNotices = [{ Component: ReceivedNotices, order: 5 }];
export const documentSections = [
  { Component: ReceivedSection, order: 15 },
  { Component: IssuedAs, order: 25 },
];
