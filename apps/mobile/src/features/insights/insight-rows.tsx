import { router } from 'expo-router';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactElement } from 'react';

import { Badge, IconTile, ListRow } from '../../ui/index.ts';
import { useIsPremium } from '../premium/index.ts';
import { CALIBRATION, EXPORT, type InsightTool, TRENDS } from './insight-tools.ts';

export function TrendsRow(): ReactElement {
  return <InsightRow tool={TRENDS} />;
}

export function CalibrationRow(): ReactElement {
  return <InsightRow tool={CALIBRATION} />;
}

export function ExportRow(): ReactElement {
  return <InsightRow tool={EXPORT} />;
}

function InsightRow({ tool }: { tool: InsightTool }): ReactElement {
  const isPremium = useIsPremium();
  return (
    <ListRow
      leading={<IconTile icon={tool.icon} />}
      title={tool.title}
      subtitle={tool.summary}
      onPress={() => router.push(tool.href)}
    >
      {!isPremium && <Badge icon={LockSimpleIcon} label="Premium" />}
    </ListRow>
  );
}
