import { encodeSettingsMessage } from '@alpha-gal/api';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../services/index.ts';
import { useAppSelector, useWrite } from '../../store/index.ts';
import { useEmergencyNumber } from '../emergency/index.ts';
import { checkInsEnabled } from '../log/index.ts';
import { importMessages } from './import-messages.ts';

/** Imports the watch's meals and keeps its settings current, for as long as the app runs. */
export function useWatchLink(): void {
  useMessageImport();
  useSettingsContext();
}

function useMessageImport(): void {
  const { watchLink } = useServices();
  const write = useWrite();
  const runImport = useEffectEvent(() => void write(importMessages()));

  useEffect(() => {
    const unsubscribe = watchLink.subscribe(() => runImport());
    runImport();
    return unsubscribe;
  }, [watchLink]);
}

function useSettingsContext(): void {
  const { http, watchLink } = useServices();
  const settingsMessage = encodeSettingsMessage({
    apiUrl: http.defaults.baseURL ?? null,
    emergencyNumber: useEmergencyNumber(),
    areCheckInsEnabled: useAppSelector(checkInsEnabled.select) ?? false,
  });

  // Sent again on each change of the link, since a newly installed watch app has no context.
  useEffect(() => {
    const sendSettings = (): void => watchLink.updateContext(settingsMessage);
    const unsubscribe = watchLink.subscribe(sendSettings);
    sendSettings();
    return unsubscribe;
  }, [watchLink, settingsMessage]);
}
