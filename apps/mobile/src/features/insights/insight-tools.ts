import { PREMIUM_HISTORY_DAYS } from '@alpha-gal/domain';
import clipboardEmoji from '@lobehub/fluent-emoji-3d/assets/1f4cb.webp';
import chartEmoji from '@lobehub/fluent-emoji-3d/assets/1f4ca.webp';
import compassEmoji from '@lobehub/fluent-emoji-3d/assets/1f9ed.webp';
import type { Href } from 'expo-router';
import type { Icon } from 'phosphor-react-native';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf';
import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';

import type { EmojiSource } from '../../ui/index.ts';

export type InsightTool = {
  title: string;
  summary: string;
  href: Href;
  icon: Icon;
  emoji: EmojiSource;
  headline: string;
  description: string;
  highlights: string[];
};

export const TRENDS: InsightTool = {
  title: 'Trends',
  summary: 'What came before your reactions',
  href: '/trends',
  icon: ChartBarIcon,
  emoji: chartEmoji,
  headline: 'See your patterns',
  description: `Trends count up to ${PREMIUM_HISTORY_DAYS} days of your meals and reactions, on this phone.`,
  highlights: [
    'Reactions week by week',
    'How often a reaction followed each ingredient',
    'Time from meal to reaction, and what else was going on',
  ],
};

export const CALIBRATION: InsightTool = {
  title: 'Calibration',
  summary: 'Check that your level still fits',
  href: '/calibration',
  icon: SlidersHorizontalIcon,
  emoji: compassEmoji,
  headline: 'Does your level still fit?',
  description: 'A short review compares your answers and your log with your level and tolerances.',
  highlights: [
    'Five questions about what has already happened',
    'A reason for every suggestion',
    'Nothing changes until you accept it',
  ],
};

export const EXPORT: InsightTool = {
  title: 'Export',
  summary: 'A report for your clinician',
  href: '/export',
  icon: FilePdfIcon,
  emoji: clipboardEmoji,
  headline: 'Bring your log to your clinician',
  description: `Make a report of any part of the last ${PREMIUM_HISTORY_DAYS} days, on this phone.`,
  highlights: [
    'A PDF with each reaction and the meals before it',
    'Your medications and daily vitals',
    'Spreadsheets of everything you logged',
  ],
};
