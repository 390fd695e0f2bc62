import type { profile as en } from '../en/profile';
import type { Translation } from '../translation';

export const profile: Translation<typeof en> = {
  offline: '오프라인이에요. 연결하면 저장할 수 있어요.',
  purpose: '기준 범위와 BMI, 신체 나이를 계산하는 데 쓰여요.',
  language: '언어',
  setup: { title: '기본 정보를 알려 주세요', submit: '저장하고 시작하기' },
  edit: { title: '프로필 수정', saved: '프로필을 저장했어요' },
  birthDate: {
    label: '생년월일',
    placeholder: '날짜 선택',
    required: '생년월일을 선택해 주세요.',
    invalid: '만 {{minimumAge}}세부터 {{maximumAge}}세까지 이용할 수 있어요.',
  },
  sex: { label: '성별', f: '여성', m: '남성', required: '성별을 선택해 주세요.' },
  height: { label: '키', invalid: '{{minimum}}~{{maximum}}cm 사이로 입력해 주세요.' },
};
