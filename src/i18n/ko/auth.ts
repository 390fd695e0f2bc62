import type { auth as en } from '../en/auth';
import type { Translation } from '../translation';

export const auth: Translation<typeof en> = {
  offline: '오프라인이에요. 인터넷에 연결해 주세요.',
  welcome: {
    title: '무료로 재고,\n건강한 습관을 만들어요.',
    message: '가까운 측정소에서 건강을 확인하고, 걷기와 물 마시기로 선물도 받아 보세요.',
    healthIndex: '건강관리지수',
    steps: '걸음 수',
    missionDone: '미션 완료',
    continueWithEmail: '이메일로 시작하기',
    signInWithPasskey: '패스키로 로그인',
    accountDeleted: '계정과 모든 기록을 삭제했어요.',
  },
  email: {
    title: '이메일을 알려 주세요',
    message: '6자리 인증번호를 보내 드려요. 처음이라면 계정이 새로 만들어져요.',
    label: '이메일 주소',
    invalid: 'name@example.com 형식으로 입력해 주세요.',
    submit: '인증번호 받기',
  },
  code: {
    title: '메일함을 확인해 주세요',
    message: '{{email}} 주소로 보낸 인증번호를 입력해 주세요.',
    label: '6자리 인증번호',
    hint: '인증번호는 10분 동안 쓸 수 있어요.\n메일이 없으면 스팸함도 확인해 주세요.',
    submit: '계속하기',
    resend: '인증번호 다시 받기',
    resendIn: '{{time}} 후에 다시 받기',
    resent: '새 인증번호를 보냈어요',
  },
  onboarding: {
    step: '{{stepCount}}단계 중 {{stepNumber}}단계',
    signOut: '로그아웃',
  },
  disclaimer: {
    title: '시작하기 전에',
    message: '아래 두 가지 내용을 읽고 동의해 주세요.',
    noDiagnosis: {
      title: '재다는 의료 서비스가 아니에요',
      message:
        '질병을 진단하거나 치료하지 않아요. 운동과 식습관 같은 생활 습관을 개선하도록 도와요.',
    },
    beforeExercise: {
      title: '운동 전에 상담해 주세요',
      message: '운동을 시작하기 전에 꼭 의사나 전문가와 상담해 주세요.',
    },
    emergency: {
      title: '몸이 불편할 때는',
      message: '측정 결과와 상관없이 진료를 받으세요. 위급할 때는 119에 전화하세요.',
    },
    consent: '의료 안내를 확인했고 동의해요',
    progress: '필수 동의 2개 중 {{checkedCount}}개 선택',
    submit: '동의하고 계속하기',
  },
  healthData: {
    title: '건강정보(민감정보) 수집·이용',
    items: {
      title: '수집 항목',
      message: '생년월일, 성별, 키, 측정 결과, 걸음 수, 심박수, 수면 기록을 수집해요.',
    },
    purpose: {
      title: '이용 목적',
      message:
        '측정 결과와 건강관리지수, 신체 나이를 보여 드리고 미션 완료 여부를 확인하는 데 써요.',
    },
    retention: {
      title: '보유 기간',
      message: '계정을 삭제할 때까지 보관해요. 설정에서 언제든 삭제할 수 있어요.',
    },
    refusal: {
      title: '거부할 권리',
      message: '동의하지 않을 수 있지만, 이 경우 재다를 이용할 수 없어요.',
    },
    consent: '건강정보 수집·이용에 동의해요',
  },
  passkeyOffer: {
    title: '다음에는 더 빠르게 로그인해요',
    message:
      '패스키를 만들면 얼굴, 지문, 화면 잠금으로 로그인할 수 있어요. 나중에 설정에서 추가해도 돼요.',
    decline: '나중에 할게요',
  },
  passkeys: {
    title: '패스키',
    explanation:
      '패스키가 있으면 메일을 기다리지 않고 얼굴, 지문, 화면 잠금으로 로그인할 수 있어요.',
    empty: '아직 패스키가 없어요',
    unsupported: '이 휴대폰은 패스키를 지원하지 않아요.',
    add: '패스키 추가',
    added: '패스키를 추가했어요',
    synced: '동기화된 패스키',
    deviceBound: '기기 전용 패스키',
    addedOn: '{{date}} 추가',
    lastUsed: '{{date}} 마지막 사용',
    neverUsed: '아직 사용하지 않았어요',
    removeLabel: '{{date}}에 추가한 패스키 삭제',
    removeTitle: '이 패스키를 삭제할까요?',
    removeMessage: '이 패스키로는 더 이상 로그인할 수 없어요. 이메일로는 계속 로그인할 수 있어요.',
    remove: '패스키 삭제',
  },
};
