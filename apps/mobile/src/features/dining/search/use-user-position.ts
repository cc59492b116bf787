import type { Coordinates } from '@alpha-gal/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../../services/index.ts';
import type { LocationPermission } from '../../../services/location.ts';

export type LocationStatus = 'locating' | 'undetermined' | 'denied' | 'unavailable' | 'located';

export type UserPosition = {
  status: LocationStatus;
  position: Coordinates | null;
  /** Shows the system's prompt if the user has not answered it yet. */
  requestPosition(): Promise<Coordinates | null>;
};

export function useUserPosition(): UserPosition {
  const { location } = useServices();
  const [state, setState] = useState<Omit<UserPosition, 'requestPosition'>>({
    status: 'locating',
    position: null,
  });

  async function readPosition(permission: LocationPermission): Promise<Coordinates | null> {
    if (permission !== 'granted') {
      setState({ status: permission, position: null });
      return null;
    }
    setState((previous) => (previous.position ? previous : { status: 'locating', position: null }));
    const position = await location.getPosition();
    setState({ status: 'located', position });
    return position;
  }

  function locateUser(permission: Promise<LocationPermission>): Promise<Coordinates | null> {
    return permission.then(readPosition).catch(() => {
      setState({ status: 'unavailable', position: null });
      return null;
    });
  }

  const refreshPosition = useEffectEvent(() => void locateUser(location.getPermission()));
  useEffect(() => {
    refreshPosition();
    // The user may come back from Settings, or from a drive.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshPosition();
    });
    return () => subscription.remove();
  }, []);

  return { ...state, requestPosition: () => locateUser(location.requestPermission()) };
}
