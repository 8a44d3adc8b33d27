import { account } from './account';
import { analytics } from './analytics';
import { archive } from './archive';
import { auth } from './auth';
import { branding } from './branding';
import { camera } from './camera';
import { capture } from './capture';
import { common } from './common';
import { dashboard } from './dashboard';
import { errors } from './errors';
import { issues } from './issues';
import { messages } from './messages';
import { navigation } from './navigation';
import { notifications } from './notifications';
import { people } from './people';
import { porterHome } from './porterHome';
import { properties } from './properties';
import { reports } from './reports';
import { residents } from './residents';
import { routeRun } from './routeRun';
import { schedule } from './schedule';
import { setup } from './setup';
import { sync } from './sync';
import { units } from './units';

export const es = {
  account,
  analytics,
  archive,
  auth,
  branding,
  camera,
  capture,
  common,
  dashboard,
  errors,
  issues,
  messages,
  navigation,
  notifications,
  people,
  porterHome,
  properties,
  reports,
  residents,
  routeRun,
  schedule,
  setup,
  sync,
  units,
};
