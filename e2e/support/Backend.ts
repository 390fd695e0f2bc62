import { randomUUID } from 'node:crypto';
import type { QueryResultRow } from 'pg';
import { createOnboardedAccount, signIn, type TestAccount } from '../../dev/clients/accounts';
import { runQuery } from '../../dev/services/database';
import { runServerCommand } from '../../dev/services/goServer';
import { MEASUREMENT_TYPES } from '../../dev/station/readings';
import { StandInStation } from '../../dev/station/StandInStation';
import type { Schemas } from '../../src/services/api/types';
import type { Stack } from './stack';

/** Creates a test's data through the real API. */
export class Backend {
  /** The API's address as the app requests it, through the preview's proxy. */
  readonly apiUrl: string;
  private readonly stack: Stack;
  private readonly language: Schemas['Language'];
  private emailCount = 0;
  private operator?: Promise<TestAccount>;

  constructor(stack: Stack, language: Schemas['Language']) {
    this.apiUrl = `${stack.previewUrl}/api`;
    this.stack = stack;
    this.language = language;
  }

  createEmail(prefix = 'member'): string {
    this.emailCount += 1;
    return `${prefix}${this.emailCount}@example.com`;
  }

  readEmailCode(email: string): Promise<string> {
    return this.stack.inbox.readEmailCode(email);
  }

  /** A new email address gives an account without consents or a profile. */
  signIn(email: string): Promise<TestAccount> {
    return signIn(this.stack, email, this.language);
  }

  createMember(profile: Partial<Schemas['Profile']> = {}): Promise<TestAccount> {
    return createOnboardedAccount(this.stack, this.createEmail(), {
      language: this.language,
      ...profile,
    });
  }

  async createOperator(): Promise<TestAccount> {
    const email = this.createEmail('operator');
    await runServerCommand(this.stack.databaseUrl, 'grant-operator', email);
    return createOnboardedAccount(this.stack, email, { language: this.language });
  }

  /** Returns the operator who creates this test's stations, missions and gifts. */
  getOperator(): Promise<TestAccount> {
    this.operator ??= this.createOperator();
    return this.operator;
  }

  async createStation(overrides: Partial<Schemas['NewStation']> = {}): Promise<StandInStation> {
    const { api } = await this.getOperator();
    const isKorean = this.language === 'ko';
    const station = await api.post('/operator/stations', {
      body: {
        name: isKorean ? '시청 건강 스테이션' : 'City Hall Station',
        address: isKorean ? '서울 중구 세종대로 110' : '110 Sejong-daero, Jung-gu, Seoul',
        lat: 37.5665,
        lng: 126.978,
        hours: '09:00–18:00',
        metrics: MEASUREMENT_TYPES,
        active: true,
        ...overrides,
      },
    });
    return new StandInStation(this.stack.apiUrl, station);
  }

  async createMission(
    overrides: Partial<Schemas['NewMission']> = {},
  ): Promise<Schemas['OperatorMission']> {
    const { api } = await this.getOperator();
    return api.post('/operator/missions', {
      body: {
        title: { ko: '7,000보 걷기', en: 'Walk 7,000 steps' },
        kind: 'steps',
        target: 7000,
        points: 100,
        period: 'daily',
        active: true,
        ...overrides,
      },
    });
  }

  async createGift(overrides: Partial<Schemas['NewGift']> = {}): Promise<Schemas['Gift']> {
    const { api } = await this.getOperator();
    return api.post('/operator/gifts', {
      body: {
        name: { ko: '아메리카노', en: 'Americano' },
        category: 'cafe',
        cost: 1000,
        stock: 10,
        active: true,
        ...overrides,
      },
    });
  }

  /** Has `member` complete and claim a custom mission, then deactivates that mission. */
  async grantPoints(member: TestAccount, points: number): Promise<void> {
    const title = { ko: '스트레칭하기', en: 'Stretch' };
    const { id } = await this.createMission({ title, kind: 'custom', target: 1, points });
    const { date } = await member.api.post('/missions/{id}/check-ins', {
      path: { id },
      body: { id: randomUUID(), tappedAt: new Date().toISOString() },
    });
    await member.api.post('/missions/{id}/claims', { path: { id }, body: { periodStart: date } });
    const { api } = await this.getOperator();
    await api.patch('/operator/missions/{id}', { path: { id }, body: { active: false } });
  }

  /** For the states that the API cannot produce, such as an expired code. */
  query<Row extends QueryResultRow>(sql: string, values?: unknown[]): Promise<Row[]> {
    return runQuery<Row>(this.stack.databaseUrl, sql, values);
  }
}
