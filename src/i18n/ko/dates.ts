import type { dates as english } from '../en/dates';

export const dates: typeof english = {
  today: '오늘',
  year: '{{year}}년',
  yearMonth: '{{year}}년 {{month}}',
  monthDay: '{{month}} {{day}}일',
  monthDayWeekday: '{{month}} {{day}}일 ({{weekday}})',
  longDate: '{{month}} {{day}}일 {{weekday}}',
  withYear: '{{year}}년 {{date}}',
  morningTime: '오전 {{time}}',
  afternoonTime: '오후 {{time}}',
  previousMonth: '이전 달',
  nextMonth: '다음 달',
  previousYear: '이전 해',
  nextYear: '다음 해',
  chooseMonth: '달 선택',
  busyDay_one: '일정 {{count}}개',
  busyDay_other: '일정 {{count}}개',
  fuzzyKinds: { monthStart: '월초', midMonth: '중순', monthEnd: '월말', weekN: '{{weekNumber}}주' },
  fuzzyPaydays: {
    monthStart: '{{month}} 초',
    midMonth: '{{month}} 중순',
    monthEnd: '{{month}} 말',
    weekN: '{{month}} {{weekNumber}}주',
  },
};
