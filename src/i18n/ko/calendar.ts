import type { calendar as english } from '../en/calendar';

export const calendar: typeof english = {
  emptyPrompt: '아직 작업이 없어요.\n첫 작업을 추가해 보세요',
  goToToday: '오늘로 이동',
  paymentCount_one: '입금 {{count}}건',
  paymentCount_other: '입금 {{count}}건',
  refunded: '돌려준 돈',
  day: {
    empty: '이날은 일정이 없어요',
    exactPayments: '이날의 입금',
    fuzzyPayments: '이즈음 들어올 돈',
    untilTime: '{{time}}까지',
    dayOfSpan: '{{dayCount}}일 중 {{dayNumber}}일째',
    markDone: '{{title}} 완료',
    markReceived: '{{title}} 입금 확인',
    addItem: '작업 일정 추가',
    scheduleItem: '작업 일정',
    addEvent: '개인 일정 추가',
    connectCalendars: '휴대폰 캘린더 일정도 함께 보기',
  },
  jobChooser: {
    title: '어떤 작업의 일정인가요?',
    search: '작업 검색',
    newJob: '새 작업',
    noResults: '찾는 작업이 없어요',
    olderJobsHint: '더 오래된 작업은 검색해서 찾을 수 있어요.',
  },
};
