import { type ReactElement, useState } from 'react';

import { useServices } from '../../services/index.ts';
import { Button, useShowToast } from '../../ui/index.ts';

/** `onFinish` runs whatever the user answers in the system's dialog. */
export function ConnectHealthButton({ onFinish }: { onFinish: () => void }): ReactElement {
  const { health } = useServices();
  const showToast = useShowToast();
  const [isRequesting, setIsRequesting] = useState(false);

  async function requestAccess(): Promise<void> {
    setIsRequesting(true);
    try {
      await health.requestAccess();
    } catch {
      showToast({ message: `Couldn’t open ${health.storeName}. Everything else works without it.` });
    }
    setIsRequesting(false);
    onFinish();
  }

  return <Button label={`Connect ${health.storeName}`} isBusy={isRequesting} onPress={requestAccess} />;
}
