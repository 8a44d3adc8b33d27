import 'react-native-get-random-values';
import { v4 as generateUuid } from 'uuid';
import type { IdGenerator } from '../idGenerator';

export const idGenerator: IdGenerator = { generateId: () => generateUuid() };
