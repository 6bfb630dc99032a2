import { PortalAccess } from './PortalAccess';

export const clientSections = [{ Component: PortalAccess }];
