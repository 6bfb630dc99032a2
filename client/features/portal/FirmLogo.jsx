import { ServerImage } from '@/components';
import { useMe } from '@/store';

export function FirmLogo() {
  const { logoUrl, name } = useMe().workspace ?? {};
  return logoUrl ? (
    <ServerImage url={logoUrl} label={name} className="h-10 w-20 self-center rounded-md bg-white" />
  ) : null;
}
