export { AnaphylaxisPicker } from './anaphylaxis-picker.tsx';
export { AnaphylaxisScreen, LevelScreen } from './health-profile-screens.tsx';
export { LevelPicker, LEVELS } from './level-picker.tsx';
export {
  type AnaphylaxisHistory,
  healthProfile,
  sensitivityCollections,
  tolerances,
  useSensitivityProfile,
} from './records.ts';
export { SensitivitySection, TolerancesSection } from './sensitivity-sections.tsx';
export { ToleranceScreen } from './tolerance-screen.tsx';
