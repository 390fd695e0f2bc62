import {
  AuditLogScreen,
  GiftFormScreen,
  GiftListScreen,
  MissionFormScreen,
  MissionListScreen,
  OperatorConsoleScreen,
  RedemptionQueueScreen,
  StationFormScreen,
  StationListScreen,
} from '../features/operator';
import { RootStack } from './RootStack';

/** Registered for operators only. The server checks the role again on every request. */
export const operatorScreens = (
  <RootStack.Group>
    <RootStack.Screen name="OperatorConsole" component={OperatorConsoleScreen} />
    <RootStack.Screen name="OperatorRedemptions" component={RedemptionQueueScreen} />
    <RootStack.Screen name="OperatorStations" component={StationListScreen} />
    <RootStack.Screen name="OperatorStationForm" component={StationFormScreen} />
    <RootStack.Screen name="OperatorMissions" component={MissionListScreen} />
    <RootStack.Screen name="OperatorMissionForm" component={MissionFormScreen} />
    <RootStack.Screen name="OperatorGifts" component={GiftListScreen} />
    <RootStack.Screen name="OperatorGiftForm" component={GiftFormScreen} />
    <RootStack.Screen name="OperatorAuditLog" component={AuditLogScreen} />
  </RootStack.Group>
);
