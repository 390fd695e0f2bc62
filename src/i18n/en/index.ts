import { activity } from './activity';
import { auth } from './auth';
import { common } from './common';
import { devices } from './devices';
import { errors } from './errors';
import { home } from './home';
import { memberCode } from './memberCode';
import { missions } from './missions';
import { notifications } from './notifications';
import { operator } from './operator';
import { profile } from './profile';
import { reports } from './reports';
import { results } from './results';
import { rewards } from './rewards';
import { settings } from './settings';
import { stations } from './stations';

export const en = {
  activity,
  auth,
  common,
  devices,
  errors,
  home,
  memberCode,
  missions,
  notifications,
  operator,
  profile,
  reports,
  results,
  rewards,
  settings,
  stations,
};
