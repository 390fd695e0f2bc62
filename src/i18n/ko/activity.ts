import type { activity as en } from '../en/activity';
import type { Translation } from '../translation';

export const activity: Translation<typeof en> = {
  title: '활동과 수면',
  period: {
    label: '기간',
    day: '일간',
    week: '주간',
    previous: { day: '이전 날', week: '이전 주' },
    next: { day: '다음 날', week: '다음 주' },
  },
  noData: '기록 없음',
  empty: {
    title: { day: '이날은 기록이 없어요', week: '이 기간에는 기록이 없어요' },
    message: '밴드를 차거나 휴대폰의 건강 기록을 연결하면 걸음 수, 심박수, 수면을 볼 수 있어요.',
    action: '기기 설정하기',
  },
  steps: {
    title: '걸음 수',
    dailyAverage: '하루 평균',
    unit_other: '보',
    value_other: '{{count, number}}보',
    goalDays: '{{dayCount}}일 중 {{reachedCount}}일 달성',
    goalReached: '목표 달성',
    goalRemaining: '{{stepCount, number}}보 남음',
    empty: '기록된 걸음이 없어요.',
  },
  sleep: {
    title: '수면',
    lastNight: '지난밤',
    nightlyAverage: '평균 수면',
    bands: {
      normal: '적정',
      borderline: '적정에 가까움',
      low: '적정 범위 밖',
      high: '적정 범위 밖',
    },
    stages: { awake: '깸', rem: '렘', light: '얕은 잠', deep: '깊은 잠' },
    summary: '{{start}}부터 {{end}}까지의 수면',
    empty: '밴드를 차고 자면 수면 단계를 볼 수 있어요.',
  },
  heartRate: {
    title: '심박수',
    unit: 'bpm',
    value: '{{range}} bpm',
    average: '평균 {{bpm}}',
    empty: '밴드나 워치를 차면 심박수를 볼 수 있어요.',
  },
};
