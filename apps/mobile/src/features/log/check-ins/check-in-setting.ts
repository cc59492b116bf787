import { z } from 'zod';

import { defineSetting } from '../../../store/collection.ts';

/** Not synced, because the notification permission belongs to one phone. */
export const checkInsEnabled = defineSetting({
  name: 'check-ins-enabled',
  label: 'your check-in setting',
  schema: z.boolean(),
});
