import { useEffect, useState } from 'react';

import { useServices } from './services';

export function useIsForeground(): boolean {
  const { system } = useServices();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => system.watchIsForeground(setIsForeground), [system]);
  return isForeground;
}

export function useIsOnline(): boolean {
  const { system } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => system.watchIsOnline(setIsOnline), [system]);
  return isOnline;
}
