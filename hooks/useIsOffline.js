import { useEffect, useState } from 'react';
import { watchOffline } from '../services/network';

export function useIsOffline() {
  const [isOffline, setIsOffline] = useState(false);
  useEffect(() => watchOffline(setIsOffline), []);
  return isOffline;
}
