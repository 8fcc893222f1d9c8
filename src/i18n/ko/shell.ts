import type { shell as english } from '../en/shell';

export const shell: typeof english = {
  tabs: { calendar: '달력', jobs: '작업', income: '수입', settings: '설정' },
  loading: '입금냥을 여는 중',
  failures: {
    startFailed: {
      title: '기록을 열지 못했어요',
      message: '지워진 기록은 없어요. 저장 공간을 확인하고 다시 시도해 주세요.',
    },
    newerDatabase: {
      title: '입금냥을 업데이트해 주세요',
      message: '더 새로운 버전에서 저장한 기록이에요. 기록은 그대로 있어요.',
    },
    unexpectedError: { title: '문제가 생겼어요', message: '저장한 기록은 모두 그대로 있어요.' },
  },
  notFound: { title: '열 수 없는 링크예요', action: '달력으로 가기' },
};
