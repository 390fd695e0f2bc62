export interface City {
  name: { ko: string; en: string };
  lat: number;
  lng: number;
  /** Relative share of the generated stations. */
  weight: number;
  /** Radius in degrees that stays on land. */
  radius: number;
}

const ROWS: [ko: string, en: string, lat: number, lng: number, weight: number, radius: number][] = [
  ['서울', 'Seoul', 37.5665, 126.978, 26, 0.11],
  ['부산', 'Busan', 35.1896, 129.0556, 8, 0.05],
  ['인천', 'Incheon', 37.4663, 126.7252, 6, 0.04],
  ['대구', 'Daegu', 35.8714, 128.6014, 6, 0.07],
  ['대전', 'Daejeon', 36.3504, 127.3845, 5, 0.06],
  ['광주', 'Gwangju', 35.1595, 126.8526, 5, 0.06],
  ['수원', 'Suwon', 37.2636, 127.0286, 4, 0.05],
  ['울산', 'Ulsan', 35.5584, 129.2814, 3, 0.04],
  ['창원', 'Changwon', 35.2479, 128.6811, 3, 0.03],
  ['청주', 'Cheongju', 36.6424, 127.489, 3, 0.04],
  ['전주', 'Jeonju', 35.8242, 127.148, 3, 0.04],
  ['제주', 'Jeju', 33.4696, 126.5312, 3, 0.025],
  ['천안', 'Cheonan', 36.8151, 127.1139, 2, 0.04],
  ['포항', 'Pohang', 36.019, 129.3235, 2, 0.025],
  ['춘천', 'Chuncheon', 37.8813, 127.7298, 2, 0.03],
  ['원주', 'Wonju', 37.3422, 127.9202, 2, 0.03],
  ['강릉', 'Gangneung', 37.7419, 128.8661, 2, 0.025],
  ['안동', 'Andong', 36.5684, 128.7294, 1, 0.03],
  ['진주', 'Jinju', 35.18, 128.1076, 1, 0.03],
  ['순천', 'Suncheon', 34.9606, 127.4872, 1, 0.03],
  ['목포', 'Mokpo', 34.8318, 126.4322, 1, 0.01],
];

export const CITIES: City[] = ROWS.map(([ko, en, lat, lng, weight, radius]) => ({
  name: { ko, en },
  lat,
  lng,
  weight,
  radius,
}));
