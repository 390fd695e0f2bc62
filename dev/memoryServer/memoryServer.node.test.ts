import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import type { Schemas } from '../../src/services/api/types';
import {
  createOnboardedAccount,
  signIn,
  type ApiEndpoint,
  type TestAccount,
} from '../clients/accounts';
import { STAND_IN_STATION } from '../seed/catalog';
import { TEST_LOGINS } from '../seed/testLogins';
import { Inbox } from '../services/Inbox';
import { findFreePort } from '../services/ports';
import type { Service } from '../services/processes';
import { connectStation } from '../station/connectStation';
import { createItems, READINGS } from '../station/readings';
import { formatDate } from './dates';
import { handlers } from './handlers';
import { seedMemoryServer } from './seedMemoryServer';
import { startMemoryServer } from './startMemoryServer';

// The server validates each response against the OpenAPI file and answers 500 when it differs,
// so every call that resolves here has passed that validation.

let server: Service;
let endpoint: ApiEndpoint;
let member: TestAccount;
let operator: TestAccount;

beforeEach(async () => {
  const port = await findFreePort();
  endpoint = { apiUrl: `http://127.0.0.1:${port}`, inbox: new Inbox() };
  server = await startMemoryServer(endpoint.inbox, port);
  member = await createOnboardedAccount(endpoint, TEST_LOGINS.member.email);
  operator = await createOnboardedAccount(endpoint, TEST_LOGINS.operator.email);
});

afterEach(async () => {
  jest.restoreAllMocks();
  await server.stop();
});

const NAME = { ko: '이름', en: 'Name' };

function createTap(): Schemas['Tap'] {
  return { id: randomUUID(), tappedAt: new Date().toISOString() };
}

function createMission(kind: Schemas['MissionKind']) {
  return operator.api.post('/operator/missions', {
    body: { title: NAME, kind, target: 1, points: 100, period: 'daily', active: true },
  });
}

function createGift() {
  return operator.api.post('/operator/gifts', {
    body: { name: NAME, category: 'cafe', cost: 60, stock: 1, active: true },
  });
}

async function requestRedemption() {
  const { id } = await createMission('custom');
  const { date } = await member.api.post('/missions/{id}/check-ins', {
    path: { id },
    body: createTap(),
  });
  await member.api.post('/missions/{id}/claims', { path: { id }, body: { periodStart: date } });
  const gift = await createGift();
  return member.api.post('/redemptions', {
    body: { id: randomUUID(), giftId: gift.id, expectedCost: 60 },
  });
}

test('a response that violates the OpenAPI file is refused', async () => {
  jest.spyOn(handlers, 'getScore').mockReturnValue({ index: 1 } as Schemas['Score']);

  await expect(member.api.get('/score')).rejects.toMatchObject({ status: 500 });
});

test('a request that violates the OpenAPI file is refused', async () => {
  const request = member.api.post('/water-taps', { body: { id: 'not-a-uuid', tappedAt: '' } });

  await expect(request).rejects.toMatchObject({ code: 'request_invalid' });
});

test('the seeded member’s reads conform to the OpenAPI file', async () => {
  await seedMemoryServer(endpoint);
  const { api } = member;
  const yesterday = formatDate(new Date(Date.now() - 86_400_000));

  expect((await api.get('/home')).score.index).toBe(89);
  expect((await api.get('/score')).bodyAge).toBe(35);
  expect((await api.get('/measurement-sessions')).items).toHaveLength(3);
  expect((await api.get('/measurement-types')).items).toHaveLength(11);
  expect(
    (await api.get('/trends/{type}', { path: { type: 'systolic' }, query: { months: 3 } })).points,
  ).toHaveLength(2);
  expect(
    (await api.get('/activity', { query: { from: yesterday, to: yesterday } })).days[0]
      .sleepMinutes,
  ).toBe(441);
  expect((await api.get('/stations', { query: { query: 'City Hall Plaza' } })).items).toHaveLength(
    1,
  );
  expect((await api.get('/missions')).items).toHaveLength(5);
  expect((await api.get('/gifts')).items).toHaveLength(8);
  expect((await api.get('/me/passkeys')).items).toEqual([]);
});

test('a station upload of 150/95 is high and advises a consultation', async () => {
  const station = await connectStation(endpoint.apiUrl, operator);

  const id = await station.uploadFor(member, createItems(READINGS.high));

  expect(await member.api.get('/measurement-sessions/{id}', { path: { id } })).toMatchObject({
    advice: 'consult',
    items: [
      { value: 150, band: 'high' },
      { value: 95, band: 'high' },
    ],
  });
});

test('a station upload is announced on the WebSocket', async () => {
  const station = await connectStation(endpoint.apiUrl, operator);
  const socket = new WebSocket(`${endpoint.apiUrl}/events`);
  await once(socket, 'open');
  socket.send(JSON.stringify({ token: member.token }));
  const received = once(socket, 'message');

  const refId = await station.uploadFor(member, createItems(READINGS.high));

  expect(JSON.parse(String(await received.then(([message]) => message)))).toMatchObject({
    type: 'measurement_session.created',
    refId,
  });
});

test('a station upload with an unknown member code is refused', async () => {
  const station = await connectStation(endpoint.apiUrl, operator);

  await expect(station.upload('00000000', createItems(READINGS.high))).rejects.toMatchObject({
    code: 'code_invalid',
  });
});

test('a manual measurement session can be deleted', async () => {
  const { id } = await member.api.post('/measurement-sessions', {
    body: {
      id: randomUUID(),
      source: 'manual',
      measuredAt: new Date().toISOString(),
      items: createItems({ weight: 70 }),
    },
  });

  await member.api.delete('/measurement-sessions/{id}', { path: { id } });

  expect((await member.api.get('/measurement-sessions')).items).toEqual([]);
});

test('a device is listed with its battery until it is unpaired', async () => {
  const { id } = await member.api.post('/devices', {
    body: { kind: 'band', bleId: 'a', name: 'Band' },
  });
  await member.api.patch('/devices/{id}', { path: { id }, body: { battery: 80 } });
  expect((await member.api.get('/devices')).items).toMatchObject([{ battery: 80 }]);

  await member.api.delete('/devices/{id}', { path: { id } });

  expect((await member.api.get('/devices')).items).toEqual([]);
});

test('a water tap completes a water mission with a target of 1', async () => {
  await createMission('water');

  const missions = await member.api.post('/water-taps', { body: createTap() });

  expect(missions).toMatchObject({ waterTapCount: 1, items: [{ status: 'completed' }] });
});

test.each(['member', 'operator'])('a redemption that the %s cancels is refunded', async role => {
  const path = { id: (await requestRedemption()).id };

  await (role === 'member'
    ? member.api.post('/redemptions/{id}/cancel', { path })
    : operator.api.post('/operator/redemptions/{id}/cancel', { path }));

  expect(await member.api.get('/point-entries')).toMatchObject({
    pointsBalance: 100,
    items: [{ delta: 60 }, { delta: -60 }, { delta: 100 }],
  });
});

test('a fulfilled redemption leaves the queue and shows its note', async () => {
  const path = { id: (await requestRedemption()).id };

  await operator.api.post('/operator/redemptions/{id}/fulfill', {
    path,
    body: { fulfillmentNote: 'A-1' },
  });

  expect(
    (await operator.api.get('/operator/redemptions', { query: { status: 'requested' } })).items,
  ).toEqual([]);
  expect((await member.api.get('/redemptions')).items).toMatchObject([{ status: 'fulfilled' }]);
  expect((await member.api.get('/redemptions/{id}', { path })).fulfillmentNote).toBe('A-1');
});

test('an operator’s edits are listed and audited', async () => {
  const { api } = operator;
  const station = await api.post('/operator/stations', { body: STAND_IN_STATION });
  const mission = await createMission('steps');
  const gift = await createGift();

  await api.patch('/operator/stations/{id}', { path: { id: station.id }, body: { active: false } });
  await api.patch('/operator/missions/{id}', { path: { id: mission.id }, body: { points: 5 } });
  await api.patch('/operator/gifts/{id}', { path: { id: gift.id }, body: { stockDelta: 2 } });

  expect((await api.get('/operator/stations')).items).toMatchObject([{ active: false }]);
  expect((await api.get('/operator/missions')).items).toMatchObject([{ points: 5 }]);
  expect((await api.get('/operator/gifts')).items).toMatchObject([{ stock: 3 }]);
  expect((await api.get('/operator/audit-log')).items).toHaveLength(6);
});

test('a report is listed until it is revoked', async () => {
  const report = await member.api.post('/reports', { body: { months: 6 } });
  expect((await member.api.get('/reports')).items).toEqual([report]);

  await member.api.delete('/reports/{id}', { path: { id: report.id } });

  expect((await member.api.get('/reports')).items).toEqual([]);
});

test('the URL of an export answers that it needs the real server', async () => {
  const { url } = await member.api.post('/exports', { body: { format: 'csv' } });

  expect(await (await fetch(url)).json()).toMatchObject({
    message: 'operation downloadExport needs the real server',
  });
});

test('a member cannot call an operator route', async () => {
  await expect(member.api.get('/operator/gifts')).rejects.toMatchObject({
    code: 'operator_required',
  });
});

test('sign-out revokes the token', async () => {
  await member.api.delete('/auth/session');

  await expect(member.api.get('/me')).rejects.toMatchObject({ code: 'token_invalid' });
});

test('signing in after account deletion gives an empty profile', async () => {
  await member.api.delete('/me');

  expect((await signIn(endpoint, member.email)).user.birthDate).toBeNull();
});
