import type { Handlers } from '../handler';
import { accountHandlers } from './accounts';
import { activityHandlers } from './activity';
import { homeHandlers } from './home';
import { measurementHandlers } from './measurements';
import { missionHandlers } from './missions';
import { operatorHandlers } from './operator';
import { reportHandlers } from './reports';
import { rewardHandlers } from './rewards';

export const handlers: Handlers = {
  ...accountHandlers,
  ...activityHandlers,
  ...homeHandlers,
  ...measurementHandlers,
  ...missionHandlers,
  ...operatorHandlers,
  ...reportHandlers,
  ...rewardHandlers,
};
