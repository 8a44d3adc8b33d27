export { expect } from '@playwright/test';

export { readData } from '../../src/services/apiClient';
export { connectApi, getCredentials, getServerTime } from './api';
export {
  chooseOption,
  openTab,
  pressButton,
  pressNotification,
} from './controls';
export { DEV_TOOLS_URL } from './environment';
export { test } from './fixtures';
export type { Phone } from './phone';
export { captureScreen, getScreenshotPath } from './screenshots';
