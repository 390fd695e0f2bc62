import type { Schemas } from '../../src/services/api/types';
import type { TestAccount } from '../clients/accounts';
import { MEASUREMENT_TYPES } from '../station/readings';
import { generateStations } from './stations';

/** The station that the preview's controls and `npm run station` upload from. */
export const STAND_IN_STATION: Schemas['NewStation'] = {
  name: 'City Hall Plaza',
  address: '서울 중구 세종대로 110',
  lat: 37.5663,
  lng: 126.9779,
  hours: '07:00–22:00',
  metrics: MEASUREMENT_TYPES,
  active: true,
};

type MissionRow = [
  ko: string,
  en: string,
  Schemas['MissionKind'],
  Schemas['MissionPeriod'],
  target: number,
  points: number,
];

const MISSIONS: MissionRow[] = [
  ['7,000보 걷기', 'Walk 7,000 steps', 'steps', 'daily', 7000, 100],
  ['물 8잔 마시기', 'Drink 8 glasses', 'water', 'daily', 8, 50],
  ['5분 스트레칭하기', 'Stretch for 5 minutes', 'custom', 'daily', 1, 30],
  ['50,000보 걷기', 'Walk 50,000 steps', 'steps', 'weekly', 50_000, 500],
  ['3번 운동하기', 'Exercise 3 times', 'custom', 'weekly', 3, 300],
];

type GiftRow = [ko: string, en: string, Schemas['GiftCategory'], cost: number, stock: number];

const GIFTS: GiftRow[] = [
  ['생수', 'Bottled water', 'store', 150, 500],
  ['비타민 음료', 'Vitamin drink', 'health', 300, 120],
  ['아메리카노', 'Americano', 'cafe', 500, 80],
  ['편의점 상품권', 'Store voucher', 'store', 1000, 40],
  ['헬스장 1일 이용권', 'Gym day pass', 'fitness', 2000, 3],
  ['영화 관람권', 'Cinema ticket', 'culture', 3500, 0],
  ['보온 텀블러', 'Insulated tumbler', 'other', 4000, 15],
  ['요가 매트', 'Yoga mat', 'fitness', 5000, 12],
];

/** Creates the stations, missions and gifts. */
export async function seedCatalog({ api }: TestAccount): Promise<void> {
  for (const body of [...generateStations(), STAND_IN_STATION]) {
    await api.post('/operator/stations', { body });
  }
  for (const [ko, en, kind, period, target, points] of MISSIONS) {
    await api.post('/operator/missions', {
      body: { title: { ko, en }, kind, period, target, points, active: true },
    });
  }
  for (const [ko, en, category, cost, stock] of GIFTS) {
    await api.post('/operator/gifts', {
      body: { name: { ko, en }, category, cost, stock, active: true },
    });
  }
}
