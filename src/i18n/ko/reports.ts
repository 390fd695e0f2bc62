import type { reports as en } from '../en/reports';
import type { Translation } from '../translation';

export const reports: Translation<typeof en> = {
  title: '진료용 리포트',
  intro: {
    title: '진료 때 측정 결과를 보여 주세요',
    message: '의사가 앱 없이 브라우저에서 바로 보고 인쇄할 수 있어요.',
  },
  contents: {
    latest: '최근 수치와 측정한 곳',
    averages: '혈압 평균',
    trends: '기간 내 수치 변화',
  },
  period: '새 링크에 담을 기간',
  months_other: '{{count}}개월',
  lastMonths_other: '최근 {{count}}개월',
  privacy:
    '링크를 가진 사람은 누구나 7일 동안 성별, 나이, 키와 측정 결과를 볼 수 있어요. 새로 측정한 결과도 보여요. 공유는 언제든 중지할 수 있어요.',
  noResults: {
    title: '아직 측정 결과가 없어요',
    message: '측정소에서 측정하거나 직접 입력하면 리포트에 나와요.',
  },
  create: '링크 만들기',
  offline: '오프라인이에요. 전에 만든 링크는 보여 줄 수 있어요.',
  limit: '공유 중인 링크가 너무 많아요. 하나를 중지한 뒤 다시 시도해 주세요.',
  activeLinks: '공유 중인 링크',
  expiresAt: '{{time}}까지 열 수 있어요',
  link: {
    instruction: '의사에게 이 QR 코드를 보여 주세요.',
    qrLabel: '리포트 링크 QR 코드',
    offline: '오프라인이어도 이 코드는 찍을 수 있어요.',
    share: '링크 공유하기',
    shareMessage: '재다에서 만든 건강 측정 리포트예요. {{date}}까지 열 수 있어요.\n{{url}}',
    open: '리포트 보기',
    copy: '링크 복사하기',
  },
  expired: {
    title: '기간이 지난 링크예요',
    message: '이제 아무도 열 수 없어요.',
    action: '새 링크 만들기',
  },
  revoke: {
    action: '공유 중지하기',
    title: '공유를 중지할까요?',
    message:
      '지금부터 아무도 이 링크를 열 수 없어요. 이미 인쇄하거나 저장한 내용은 지워지지 않아요.',
    confirm: '중지하기',
    done: '공유를 중지했어요',
  },
  export: {
    title: '내 데이터 내보내기',
    message: '브라우저에서 파일을 내려받아요. 건강정보가 들어 있으니 안전하게 보관해 주세요.',
    csv: { title: '엑셀용 (CSV)', subtitle: '측정 결과, 활동, 포인트 내역 압축 파일' },
    fhir: { title: '의료 시스템용 (FHIR)', subtitle: '측정 결과를 담은 HL7 FHIR R4 파일' },
    preparing: '다운로드 준비 중',
    opened: '브라우저에서 다운로드를 열었어요',
  },
};
