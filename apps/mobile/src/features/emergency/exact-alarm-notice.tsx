import { noop } from 'es-toolkit';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import { type ReactElement, useEffect, useState } from 'react';

import { useServices } from '../../services/index.ts';
import { Notice, TextLink } from '../../ui/index.ts';

/** Offers Android's permission for exact alarms ahead of an emergency; renders nothing once it is given. */
export function ExactAlarmNotice(): ReactElement | null {
  const { notifications } = useServices();
  const [isPermitted, setIsPermitted] = useState(true);
  useEffect(() => {
    notifications.hasExactAlarmPermission().then(setIsPermitted, noop);
  }, [notifications]);

  if (isPermitted) return null;
  return (
    <Notice
      tone="brand"
      icon={TimerIcon}
      title="The second-dose alarm can be late"
      message="Allow “Alarms & reminders”, and it sounds 5 minutes after a dose of epinephrine."
    >
      <TextLink
        label="Open Settings"
        onPress={() => void notifications.requestExactAlarmPermission().then(setIsPermitted, noop)}
      />
    </Notice>
  );
}
