import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Schemas } from '../services/api/types';

export type TabParamList = {
  Home: undefined;
  Results: undefined;
  Stations: undefined;
  Missions: undefined;
};

export type RewardsTab = 'gifts' | 'redemptions' | 'history';

export type RootStackParamList = {
  Welcome: undefined;
  EmailEntry: undefined;
  CodeEntry: { email: string };
  Disclaimer: undefined;
  ProfileSetup: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  MemberCode: undefined;
  SessionDetail: { sessionId: string };
  ManualEntry: undefined;
  ScoreBreakdown: undefined;
  Report: undefined;
  ReportLink: { report: Schemas['Report'] };

  Activity: { metric?: 'steps' | 'heartRate' | 'sleep' } | undefined;
  Devices: undefined;

  Rewards: { tab?: RewardsTab } | undefined;
  RedemptionDetail: { redemptionId: string };

  Settings: undefined;
  EditProfile: undefined;
  NotificationSettings: undefined;
  Passkeys: undefined;
  DisclaimerText: undefined;

  OperatorConsole: undefined;
  OperatorRedemptions: undefined;
  OperatorStations: undefined;
  OperatorStationForm: { station: Schemas['OperatorStation'] } | undefined;
  OperatorMissions: undefined;
  OperatorMissionForm: { mission: Schemas['OperatorMission'] } | undefined;
  OperatorGifts: undefined;
  OperatorGiftForm: { gift: Schemas['Gift'] } | undefined;
  OperatorAuditLog: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
