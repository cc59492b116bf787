import { randomUUID } from 'expo-crypto';

import type { IdGenerator } from '../services/id-generator.ts';

export const idGenerator: IdGenerator = { createId: randomUUID };
