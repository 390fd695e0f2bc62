import { CITIES } from './cities';
import { createRandom } from './random';

const BODY_METRICS = ['weight', 'bodyFatPct', 'muscleKg', 'bmi', 'height'] as const;
const PRESSURE_METRICS = ['systolic', 'diastolic'] as const;
const ALL_METRICS = [
  ...BODY_METRICS,
  ...PRESSURE_METRICS,
  'glucose',
  'totalChol',
  'waistCm',
  'stress',
] as const;

export interface SeedStation {
  name: string;
  lat: number;
  lng: number;
  address: string;
  hours: string;
  metrics: (typeof ALL_METRICS)[number][];
  active: boolean;
}

const METRIC_SETS: SeedStation['metrics'][] = [
  [...ALL_METRICS],
  [...BODY_METRICS, ...PRESSURE_METRICS],
  [...BODY_METRICS, ...PRESSURE_METRICS, 'waistCm', 'stress'],
  [...PRESSURE_METRICS, 'glucose', 'totalChol'],
  [...BODY_METRICS, 'stress'],
];

const TEXT = {
  ko: {
    districts: [
      '한빛',
      '새솔',
      '가온',
      '누리',
      '다솜',
      '미리내',
      '늘봄',
      '해오름',
      '아람',
      '푸른들',
      '라온',
      '별하',
    ],
    venues: ['도서관', '보건소', '주민센터', '체육관', '복지관', '환승센터', '시장', '문화회관'],
    hours: ['평일 09:00 – 18:00', '매일 06:00 – 22:00', '월–토 10:00 – 20:00', '24시간'],
  },
  en: {
    districts: [
      'Hanbit',
      'Saesol',
      'Gaon',
      'Nuri',
      'Dasom',
      'Mirinae',
      'Neulbom',
      'Haeoreum',
      'Aram',
      'Pureun',
      'Raon',
      'Byeolha',
    ],
    venues: [
      'Library',
      'Health Center',
      'Community Center',
      'Gym',
      'Senior Center',
      'Transit Hub',
      'Market',
      'Arts Hall',
    ],
    hours: [
      'Weekdays 09:00 – 18:00',
      'Daily 06:00 – 22:00',
      'Mon–Sat 10:00 – 20:00',
      'Open 24 hours',
    ],
  },
};

const CITY_HALL: SeedStation = {
  name: 'City Hall Station',
  lat: 37.5665,
  lng: 126.978,
  address: '110 Sejong-daero, Jung-gu, Seoul',
  hours: 'Weekdays 09:00 – 18:00',
  metrics: [...ALL_METRICS],
  active: true,
};

/** Two stations in one building, which the map opens as a list. */
const SHARED_SITE_STATIONS = ['1F', '3F'].map((floor): SeedStation => ({
  ...CITY_HALL,
  name: `Gaon Tower ${floor}`,
  lat: 37.5712,
  lng: 126.9895,
  address: '24 Gaon-ro, Jongno-gu, Seoul',
}));

const WEIGHTED_CITIES = CITIES.flatMap(city => Array.from({ length: city.weight }, () => city));

/**
 * Request bodies for POST /operator/stations with made-up names, alternately in Korean and
 * English so that search can be tried in both scripts. Every call returns the same stations.
 */
export function generateStations(count = 300): SeedStation[] {
  const getRandom = createRandom(20_270_110);
  const pickItem = <Item>(items: Item[]): Item => items[Math.floor(getRandom() * items.length)];
  const stations = [CITY_HALL, ...SHARED_SITE_STATIONS];
  const nameCounts = new Map<string, number>();

  while (stations.length < count) {
    const language = stations.length % 2 === 0 ? 'ko' : 'en';
    const { districts, venues, hours } = TEXT[language];
    const city = pickItem(WEIGHTED_CITIES);
    const district = pickItem(districts);
    const name = `${district} ${pickItem(venues)}`;
    const nameKey = `${city.name.en} ${name}`;
    const nameCount = (nameCounts.get(nameKey) ?? 0) + 1;
    nameCounts.set(nameKey, nameCount);
    const buildingNumber = Math.ceil(getRandom() * 240);
    const angle = getRandom() * 2 * Math.PI;
    const distance = (0.04 + 0.96 * getRandom()) * city.radius;

    stations.push({
      name: nameCount === 1 ? name : `${name} ${nameCount}`,
      lat: Number((city.lat + distance * Math.sin(angle) * 0.8).toFixed(5)),
      lng: Number((city.lng + distance * Math.cos(angle)).toFixed(5)),
      address:
        language === 'ko'
          ? `${city.name.ko} ${district}로 ${buildingNumber}`
          : `${buildingNumber} ${district}-ro, ${city.name.en}`,
      hours: pickItem(hours),
      metrics: pickItem(METRIC_SETS),
      active: true,
    });
  }
  return stations.slice(0, count);
}
