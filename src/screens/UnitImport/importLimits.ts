import {
  BYTES_PER_MEGABYTE,
  MAX_UNIT_LIST_BYTES,
  MAX_UNIT_LIST_UNIT_COUNT,
} from '../../domain';

/** The values of the texts that name a limit. */
export const IMPORT_LIMITS = {
  maxMegabytes: MAX_UNIT_LIST_BYTES / BYTES_PER_MEGABYTE,
  maxUnitCount: MAX_UNIT_LIST_UNIT_COUNT,
};
