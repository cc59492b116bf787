export const KEPT_DATA_MESSAGE =
  'To keep you safe, your level, “I react” ingredients, saved medications and emergency contact stay on this phone. You can erase them in Profile.';
