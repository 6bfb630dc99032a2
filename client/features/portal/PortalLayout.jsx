import { channelsOf } from '#domain/look.js';
import { StackLayout, useBrandRoles } from '@/components';
import { ColorScope } from '@/platform/ColorScope';

// A firm's clients see its colour in place of the app's own.
export function PortalLayout() {
  const roles = Object.entries(useBrandRoles() ?? {});
  return (
    <ColorScope variables={Object.fromEntries(roles.map(([role, hex]) => [`--${role}`, channelsOf(hex).join(' ')]))}>
      <StackLayout />
    </ColorScope>
  );
}
