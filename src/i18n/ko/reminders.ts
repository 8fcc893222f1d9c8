import type { reminders as english } from '../en/reminders';

export const reminders: typeof english = {
  title: '알림',
  workSection: '작업',
  moneySection: '입금',
  timeLabel: '{{name}} 알림 시간',
  time: '알림 시간',
  privacyNote: '알림은 이 휴대폰 안에서만 예약되고, 금액은 보여 주지 않아요.',
  permissionDenied: '입금냥의 알림 권한이 꺼져 있어서 알림을 보낼 수 없어요.',
  allow: '켜기',
  syncFailed: '알림을 예약하지 못했어요. 다음에 저장할 때 다시 시도할게요.',
  workTiming: '하루 전에 알려 드려요',
  kinds: {
    payday: { name: '입금일', timing: '받기로 한 마지막 날에 알려 드려요' },
    overdue: { name: '밀린 돈', timing: '입금일이 지난 다음 날 알려 드려요' },
  },
  workBody: '내일 {{type}} 일정이 있어요',
  paydayBody: '오늘까지 받기로 했어요. 입금됐는지 확인해 보세요.',
  overdueBody: '받기로 한 날({{payday}})이 지났어요.',
};
