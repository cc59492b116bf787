import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../../services/index.ts';

/** Asks for the camera once, and notices a change that the user makes in Settings. Null while asking. */
export function useCameraPermission(): boolean | null {
  const { camera } = useServices();
  const [isPermitted, setIsPermitted] = useState<boolean | null>(null);

  useEffect(() => {
    const deny = (): void => setIsPermitted(false);
    camera.requestPermission().then(setIsPermitted, deny);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') camera.hasPermission().then(setIsPermitted, deny);
    });
    return () => subscription.remove();
  }, [camera]);

  return isPermitted;
}
