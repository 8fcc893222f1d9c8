import type { deviceCalendar as english } from '../en/deviceCalendar';

export const deviceCalendar: typeof english = {
  personalEvent: '개인 일정',
  untitled: '제목 없음',
  allDay: '하루 종일',
  access: {
    undetermined: {
      title: '개인 일정도 한 달력에서 봐요',
      message:
        '휴대폰 캘린더의 일정을 함께 보여 주고, 여기서 만든 개인 일정도 그곳에 저장해요. 작업과 금액은 캘린더에 올리지 않아요.',
      action: '계속',
    },
    denied: {
      title: '캘린더 접근이 꺼져 있어요',
      message: '휴대폰 설정에서 캘린더 전체 접근을 허용하면 개인 일정을 보고 추가할 수 있어요.',
      action: '설정 열기',
    },
    failed: {
      title: '캘린더를 불러오지 못했어요',
      message: '캘린더에 있는 일정은 그대로예요.',
      action: '다시 시도',
    },
  },
  editor: {
    newTitle: '새 개인 일정',
    title: '제목',
    titlePlaceholder: '치과, 저녁 약속, 쉬는 날…',
    startDate: '시작일',
    startTime: '시작 시간',
    endDate: '종료일',
    endTime: '종료 시간',
    endBeforeStart: '종료가 시작보다 빠를 수 없어요.',
    changeCalendar: '변경',
    recurring: '반복 일정이에요. 바꾼 내용은 이날 일정에만 적용돼요.',
    readOnly: '읽기 전용 캘린더라서 여기서는 바꿀 수 없어요.',
    saved: '캘린더에 저장했어요',
    saveFailed: '캘린더에 저장하지 못했어요. 접근 권한을 확인하고 다시 시도해 주세요.',
    delete: '일정 삭제',
    deleteTitle: '이 일정을 삭제할까요?',
    deleteMessage: '휴대폰 캘린더에서도 지워져요.',
    deleteInstanceMessage: '이날 일정만 지워지고, 나머지 반복 일정은 그대로 남아요.',
    deleted: '일정을 삭제했어요',
    deleteFailed: '일정을 삭제하지 못했어요. 접근 권한을 확인하고 다시 시도해 주세요.',
    missing: '옮겨졌거나 삭제된 일정이에요',
  },
  noWritableCalendar: {
    title: '일정을 저장할 캘린더가 없어요',
    message: '휴대폰의 캘린더 앱에서 iCloud나 Google 계정을 추가해 주세요.',
  },
  settings: {
    title: '휴대폰 캘린더',
    visibleSection: '입금냥에 표시할 캘린더',
    writeSection: '개인 일정을 저장할 캘린더',
    noCalendars: '이 휴대폰에는 캘린더가 없어요',
    writeCalendarRemoved: '골라 둔 캘린더를 쓸 수 없어서 새 일정은 ‘{{title}}’에 저장해요.',
  },
};
