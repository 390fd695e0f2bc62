import type { missions as en } from '../en/missions';
import type { Translation } from '../translation';

export const missions: Translation<typeof en> = {
  title: '미션',
  todayTitle: '오늘의 미션',
  sections: { earlier: '받지 않은 포인트', daily: '오늘', weekly: '이번 주' },
  resetsIn: '{{duration}} 남았어요',
  daysLeft_other: '{{count}}일 남았어요',
  collectWithin: '7일 안에 받아 주세요',
  weekOf: '{{date}}부터 한 주',
  progress: '{{progress, number}} / {{target, number}}',
  addGlass: '+1잔',
  checkIn: '했어요',
  claim: '{{points}} 받기',
  actionLabel: '{{action}}, {{title}}',
  claimed: '받았어요',
  syncing: '저장 중',
  celebration: '미션 완료!',
  claimOffline: '포인트를 받으려면 인터넷에 연결해 주세요.',
  offlineGlasses_other: '오프라인이에요. {{count}}잔은 연결되면 저장돼요.',
  offlineEntries_other: '오프라인이에요. 기록 {{count}}건은 연결되면 저장돼요.',
  streak: {
    dayCount_other: '{{count}}일 연속 완료',
    start: '오늘부터 시작해 보세요',
    week: '이번 주',
    completed: '{{day}}: 완료',
    notCompleted: '{{day}}: 미완료',
  },
  empty: {
    title: '진행 중인 미션이 없어요',
    message: '새 미션이 열리면 여기에 보여요. 그동안에도 걸음 수는 계속 쌓여요.',
  },
  safetyNote: '운동을 시작하기 전에 의사나 전문가와 상담해 주세요.',
};
