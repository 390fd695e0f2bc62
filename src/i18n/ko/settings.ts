import type { settings as en } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof en> = {
  title: '설정',
  memberNumber: '회원 번호 {{memberNo}}',
  groups: { preferences: '앱 설정', about: '앱 정보', account: '계정' },
  language: '언어',
  version: '앱 버전',
  operatorConsole: { title: '운영자 콘솔', subtitle: '측정소, 미션, 선물과 신청 관리' },
  disclaimer: { title: '의료 안내와 동의 내역', agreedOn: '{{date}} 동의' },
  notifications: {
    title: '알림',
    updates: '새 소식',
    updatesFootnote:
      '앱이 열려 있을 때나 다음에 앱을 열 때 알려 드려요. 알림에는 건강 수치가 나오지 않아요.',
    reminders: '리마인더',
    notifiesResults: { title: '새 측정 결과', subtitle: '측정소에서 결과가 도착할 때' },
    notifiesGifts: { title: '선물 소식', subtitle: '선물이 지급되거나 취소될 때' },
    remindsWater: { title: '물 마시기', subtitle: '매일 {{times}}' },
    remindsUnclaimedPoints: {
      title: '받지 않은 포인트',
      subtitle: '받을 포인트가 있는 날 {{times}}',
    },
    request: {
      title: '아직 알림을 허용하지 않았어요',
      message: '허용하면 아래에서 고른 소식과 리마인더를 받을 수 있어요.',
      allow: '알림 허용하기',
    },
    denied: {
      title: '재다 알림이 꺼져 있어요',
      message:
        '소식과 리마인더를 받으려면 휴대폰 설정에서 알림을 켜 주세요. 측정 결과는 앱에서 그대로 볼 수 있어요.',
    },
  },
  signOut: {
    title: '로그아웃할까요?',
    message: '이 휴대폰에서 내 정보가 지워져요. 계정에 저장된 기록은 그대로 남아요.',
    unsentTitle_other: '아직 보내지 못한 기록이 {{count, number}}건 있어요',
    unsentMessage:
      '보내지 못한 물 마시기, 미션, 기기 기록은 사라져요. 남기려면 인터넷에 연결한 뒤 로그아웃해 주세요.',
    confirm: '로그아웃',
    confirmDiscard: '기록을 지우고 로그아웃',
  },
  deletion: {
    row: '계정 삭제',
    title: '계정을 삭제할까요?',
    message: '측정 결과, 활동, 기기, 미션, 쿠폰 번호가 모두 영구히 지워져요.',
    points: '함께 사라지는 포인트',
    gifts_other: '신청 중인 선물 {{count, number}}개가 취소돼요',
    acknowledge: '되돌릴 수 없다는 것을 확인했어요',
    confirm: '계정 삭제하기',
  },
};
