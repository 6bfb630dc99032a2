import { FirstSteps } from './FirstSteps';

export const sections = [{ Component: FirstSteps, area: 'invoices', action: 'create', order: -1 }];
