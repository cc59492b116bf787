import { CHECK_IN_DELAY_HOURS } from '@alpha-gal/domain';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useServices } from '../../../services/index.ts';
import { useAppSelector, useWrite } from '../../../store/index.ts';
import { IconTile, ListRow, useColors, useShowToast } from '../../../ui/index.ts';
import { meals } from '../records.ts';
import { checkInsEnabled } from './check-in-setting.ts';
import { setCheckInsEnabled } from './schedule-check-ins.ts';

const TITLE = 'Check in after meals';

export function CheckInRow(): ReactElement {
  const { notifications, linkOpener } = useServices();
  const colors = useColors();
  const write = useWrite();
  const showToast = useShowToast();
  const isEnabled = useAppSelector(checkInsEnabled.select) ?? false;

  async function enableCheckIns(): Promise<void> {
    if (await notifications.requestPermission().catch(() => false)) {
      write(setCheckInsEnabled(meals, true));
      return;
    }
    showToast({
      message: 'Check-ins need notifications, which are off for this app.',
      action: { label: 'Settings', onPress: () => void linkOpener.openAppSettings() },
    });
  }

  return (
    <ListRow
      leading={<IconTile icon={BellIcon} />}
      title={TITLE}
      subtitle={`A reminder ${CHECK_IN_DELAY_HOURS} hours after a Caution, Avoid or Unknown meal`}
      trailing={
        <Switch
          aria-label={TITLE}
          value={isEnabled}
          trackColor={{ true: colors.brand, false: colors.secondaryText }}
          onValueChange={(isOn) => (isOn ? enableCheckIns() : void write(setCheckInsEnabled(meals, false)))}
        />
      }
    />
  );
}
