import type { memberCode as en } from '../en/memberCode';
import type { Translation } from '../translation';

export const memberCode: Translation<typeof en> = {
  title: '회원 코드',
  subtitle: '측정기의 QR 리더기에 대 주세요',
  refresh: '새 코드 받기',
  qrLabel: '회원 코드 QR',
  timeLeft: '코드의 남은 시간',
  newCodeIn: '{{time}} 후 새 코드로 바뀌어요',
  offlineBanner: '오프라인이에요. 이 코드는 남은 시간 동안 쓸 수 있어요.',
  offline: {
    title: '회원 코드를 받으려면 인터넷 연결이 필요해요',
    message: '다시 연결되면 바로 코드를 보여 드릴게요.',
  },
  tips: {
    title: '정확하게 재려면',
    rest: '혈압은 5분 동안 앉아서 쉰 뒤에 재세요',
    fast: '혈당은 8시간 금식한 뒤에 재세요',
    pacemaker: '심박조율기가 있다면 체성분은 재지 마세요',
  },
  waiting: '측정을 마치면 여기에 결과가 나와요',
  waitingOffline: '인터넷에 연결되면 결과가 도착해요',
  arrived: '측정 결과가 도착했어요',
  viewResult: '결과 보기',
};
