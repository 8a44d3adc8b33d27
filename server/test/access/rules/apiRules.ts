import type { AccessRules } from '../support/accessRules.ts';
import { ACCOUNT_RULES } from './accounts.ts';
import { COMMUNICATION_RULES } from './communication.ts';
import { FIELD_WORK_RULES } from './fieldWork.ts';
import { REPORTING_RULES } from './reporting.ts';
import { SETUP_RULES } from './setup.ts';

/** Who may call each route of openapi.json. Stated here, independently of the route definitions. */
export const API_RULES: AccessRules = {
  ...ACCOUNT_RULES,
  ...COMMUNICATION_RULES,
  ...FIELD_WORK_RULES,
  ...REPORTING_RULES,
  ...SETUP_RULES,
};
