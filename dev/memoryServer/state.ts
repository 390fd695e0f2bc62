import { EventEmitter } from 'node:events';
import type { Schemas } from '../../src/services/api/types';
import type { Inbox } from '../services/Inbox';

export interface Member {
  user: Schemas['User'];
  /** Newest first, like every list in the state. */
  sessions: Schemas['MeasurementSession'][];
  devices: Schemas['Device'][];
  /** Step samples by their start instant, so that a repeated upload counts once. */
  stepSamples: Map<string, Schemas['DeviceSample']>;
  lastSyncAt: string | null;
  /** Water taps and check-ins by id; a water tap has no `missionId`. */
  taps: Map<string, { date: string; missionId?: string }>;
  /** Keys of the form `<missionId>/<periodStart>`. */
  claims: Set<string>;
  pointEntries: Schemas['PointEntry'][];
  redemptions: Schemas['Redemption'][];
  reports: Schemas['Report'][];
}

export class State {
  readonly inbox: Inbox;
  readonly operatorEmail: string;
  readonly events = new EventEmitter<{ event: [Member, Schemas['Event']] }>();
  readonly membersByEmail = new Map<string, Member>();
  readonly membersByToken = new Map<string, Member>();
  readonly emailCodes = new Map<string, string>();
  readonly memberCodes = new Map<string, { member: Member; expiresAt: Date }>();
  readonly stationKeys = new Map<string, string>();
  readonly stations: Schemas['OperatorStation'][] = [];
  readonly missions: Schemas['OperatorMission'][] = [];
  readonly gifts: Schemas['Gift'][] = [];
  readonly auditEntries: Schemas['AuditEntry'][] = [];

  constructor(inbox: Inbox, operatorEmail: string) {
    this.inbox = inbox;
    this.operatorEmail = operatorEmail;
  }
}
