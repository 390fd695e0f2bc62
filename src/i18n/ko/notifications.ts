import type { notifications as en } from '../en/notifications';
import type { Translation } from '../translation';

export const notifications: Translation<typeof en> = {
  channels: { results: '새 측정 결과', gifts: '선물 소식', reminders: '리마인더' },
  results: { title: '측정 결과가 도착했어요', body: '눌러서 새 결과를 확인해 보세요.' },
  gifts: { title: '선물 소식이 있어요', body: '눌러서 신청 내역을 확인해 보세요.' },
  water: { title: '물 한 잔 마실 시간이에요', body: '한 잔 마시고 미션에 기록해 보세요.' },
  unclaimedPoints: {
    title: '받을 포인트가 있어요',
    body: '미션을 완료했어요. 기간이 끝나기 전에 포인트를 받으세요.',
  },
};
