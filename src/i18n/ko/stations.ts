import type { stations as en } from '../en/stations';
import type { Translation } from '../translation';

export const stations: Translation<typeof en> = {
  map: '측정소 지도',
  searchPlaceholder: '이름이나 주소로 검색',
  allMetrics: '전체',
  metricGroups: {
    bloodPressure: '혈압',
    glucose: '혈당',
    cholesterol: '콜레스테롤',
    bodyComposition: '체성분',
    weight: '체중',
    height: '키',
    waist: '허리둘레',
    stress: '스트레스',
  },
  nearMember: '가까운 측정소',
  nearCapital: '서울 도심 측정소',
  searchResults: '검색 결과',
  stationCount_other: '측정소 {{count, number}}곳',
  sameSite_other: '이 위치의 측정소 {{count, number}}곳',
  showList: '목록',
  showMap: '지도',
  locate: '내 위치로 이동',
  locateFailed: '위치를 확인하지 못했어요. 설정에서 위치 권한을 확인해 주세요.',
  hoursUnknown: '운영 시간 정보가 없어요',
  directions: '길찾기',
  directionsFailed: '지도 앱을 열지 못했어요.',
  memberCode: '회원 코드',
  location: {
    denied: {
      title: '위치 권한이 꺼져 있어요',
      message: '허용하면 가까운 측정소를 보여 드려요. 위치는 이 휴대폰에서만 사용해요.',
    },
    unavailable: {
      title: '현재 위치를 찾지 못했어요',
      message: '위치 기능이 켜져 있는지 확인하거나 이름이나 주소로 검색해 보세요.',
    },
  },
  noMatches: {
    title: '찾는 측정소가 없어요',
    message: '더 짧은 이름이나 동네 이름, 다른 측정 항목으로 찾아보세요.',
    action: '전체 측정소 보기',
  },
  empty: {
    title: '아직 등록된 측정소가 없어요',
    message: '아래로 당겨서 다시 확인해 보세요.',
  },
};
