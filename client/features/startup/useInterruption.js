import { useEffect, useState } from 'react';
import { useCover } from '@/components/overlays/Cover';
import { useSession } from '@/store/session';
import { useStartup } from '@/store/startup';
import { MaintenanceScreen } from './MaintenanceScreen';
import { refreshAll } from './queries';
import { UnlockScreen } from './UnlockScreen';

const COVERS = { maintenance: MaintenanceScreen, unlock: UnlockScreen };

// A gate that will pass covers an app that is already open, so that its screens and typing stay. Answers whether it does.
export function useInterruption(gate) {
  const checked = useStartup((state) => state.checked);
  const isMember = useSession(({ me }) => Boolean(me?.workspace));
  const [wasOpen, setOpen] = useState(false);
  const isOpen = checked && isMember && (!gate || (wasOpen && gate in COVERS));
  if (isOpen !== wasOpen) setOpen(isOpen);

  const interruption = isOpen ? gate : null;
  useCover(COVERS[interruption]);
  useEffect(() => (interruption === 'maintenance' ? () => void refreshAll() : undefined), [interruption]);
  return Boolean(interruption);
}
