import { describeProduct } from '@alpha-gal/domain';
import { BarcodeIcon } from 'phosphor-react-native/src/icons/Barcode';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { TextAlignLeftIcon } from 'phosphor-react-native/src/icons/TextAlignLeft';
import type { ReactElement } from 'react';

import { useCurrentDate } from '../../../services/index.ts';
import { type StoredRecord, useAppSelector, useWrite } from '../../../store/index.ts';
import {
  Disclaimer,
  Footnote,
  formatRelativeTime,
  IconTile,
  ListCard,
  ListRow,
  Section,
  Text,
  TextLink,
  useShowToast,
  VerdictChip,
} from '../../../ui/index.ts';
import { openLabelCheck, openProductCheck } from '../navigation.ts';
import { type FoodCheck, foodChecks, getCheckTitle, selectRecentChecks } from '../records.ts';
import { useRatedCheck } from '../use-rated-check.ts';

const METHOD_ICONS = { barcode: BarcodeIcon, photo: CameraIcon, text: TextAlignLeftIcon };

export function RecentChecks(): ReactElement {
  const checks = useAppSelector(selectRecentChecks);
  const currentDate = useCurrentDate();
  const write = useWrite();
  const showToast = useShowToast();

  function clearChecks(): void {
    if (!write(foodChecks.purge(checks.map(({ id }) => id)))) return;
    showToast({
      message: 'Recent checks cleared.',
      action: { label: 'Undo', onPress: () => write(foodChecks.replace(checks)) },
    });
  }

  if (checks.length === 0) {
    return (
      <Section title="Recent checks">
        <Footnote message="Foods that you check appear here, and stay on this phone. Label checks work without a connection." />
      </Section>
    );
  }
  return (
    <Section title="Recent checks" accessory={<TextLink label="Clear" onPress={clearChecks} />}>
      <ListCard>
        {checks.map((check) => (
          <RecentCheckRow key={check.id} check={check} currentDate={currentDate} />
        ))}
      </ListCard>
      <Disclaimer />
    </Section>
  );
}

type RecentCheckRowProps = { check: FoodCheck & StoredRecord; currentDate: Date };

function RecentCheckRow({ check, currentDate }: RecentCheckRowProps): ReactElement {
  const { id, method, product, text, updatedAt } = check;
  const { bucket } = useRatedCheck(check).rating;
  const description = product
    ? describeProduct(product).subtitle
    : text
        .replace(/^ingredients:?/i, '')
        .replaceAll(/\s+/g, ' ')
        .trim();
  return (
    <ListRow
      title={getCheckTitle(check)}
      leading={<IconTile icon={METHOD_ICONS[method]} />}
      status={<VerdictChip bucket={bucket} subject="food" />}
      onPress={() =>
        method === 'barcode' ? openProductCheck({ value: id, symbology: 'typed' }) : openLabelCheck({ id })
      }
    >
      <Text variant="detail" color="secondaryText" numberOfLines={1} style={{ maxWidth: '100%' }}>
        {[formatRelativeTime(new Date(updatedAt), currentDate), description].filter(Boolean).join(' · ')}
      </Text>
    </ListRow>
  );
}
