import type { rewards as en } from '../en/rewards';
import type { Translation } from '../translation';

export const rewards: Translation<typeof en> = {
  title: '포인트와 선물',
  balance: '내 포인트',
  earnedThisWeek: '이번 주 {{points}}',
  earnHint: '미션으로 포인트를 모아 보세요',
  tabs: { gifts: '선물', redemptions: '내 선물', history: '내역' },
  gift: {
    soldOut: '품절',
    stockLeft: '{{count, number}}개 남음',
    pointsToGo: '{{points, number}}\u00a0P 부족',
  },
  empty: {
    gifts: {
      title: '준비된 선물이 없어요',
      message: '포인트는 그대로 남아 있어요. 새 선물이 들어오면 여기에 보여요.',
    },
    redemptions: {
      title: '아직 받은 선물이 없어요',
      message: '포인트로 교환한 선물이 여기에 보여요.',
      action: '선물 둘러보기',
    },
    history: {
      title: '아직 포인트 내역이 없어요',
      message: '미션을 완료하고 첫 포인트를 받아 보세요.',
      action: '미션 보기',
    },
  },
  reasons: { mission: '미션 완료', redemption: '선물 교환', refund: '신청 취소' },
  redeem: {
    message: '포인트는 바로 차감돼요. 선물이 지급되기 전에는 취소할 수 있어요.',
    insufficient: '{{points}}를 더 모으면 교환할 수 있어요. 미션에 도전해 보세요.',
    soldOut: '지금은 품절이에요. 나중에 다시 확인해 주세요.',
    offline: '선물을 교환하려면 인터넷에 연결해 주세요.',
    cost: '선물 가격',
    balanceAfter: '교환 후 포인트',
    confirm: '{{points}}로 교환하기',
    done: '선물을 신청했어요',
  },
  statuses: { requested: '준비 중', fulfilled: '지급 완료', cancelled: '취소됨' },
  detail: {
    title: '내 선물',
    progress: '진행 상황',
    requested: '선물을 신청했어요',
    preparing: '선물을 준비하고 있어요',
    preparingHint: '준비되면 알려 드릴게요.',
    fulfilled: '선물이 도착했어요',
    cancelled: '취소하고 {{points}}를 돌려받았어요',
    note: '쿠폰 번호·수령 안내',
  },
  cancel: {
    action: '신청 취소',
    title: '신청을 취소할까요?',
    message: '{{points}}를 바로 돌려받고, {{name}} 선물은 지급되지 않아요.',
    offline: '신청을 취소하려면 인터넷에 연결해 주세요.',
    keep: '그대로 두기',
    done: '{{points}}를 돌려받았어요',
  },
};
