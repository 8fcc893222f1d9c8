import type { deposits as english } from '../en/deposits';

export const deposits: typeof english = {
  title: '입금 문자로 찾기',
  amount: '들어온 금액',
  sender: '보낸 사람 {{senderName}}',
  message: '입금 문자',
  messagePlaceholder: '은행에서 온 입금 문자나 알림을 붙여 넣어 주세요',
  paste: '입금 문자 붙여넣기',
  intro: '어떤 작업의 돈인지 찾아 드릴게요',
  introHint: '문자를 붙여 넣거나 금액만 입력해 주세요. 문자 내용은 저장하지 않아요.',
  errors: {
    emptyClipboard: '붙여 넣을 내용이 없어요. 입금 문자를 복사하거나 위에 금액을 입력해 주세요.',
    withdrawal: '출금 문자예요. 입금 문자를 붙여 넣거나 위에 금액을 입력해 주세요.',
    unreadable: '입금 금액을 찾지 못했어요. 위에 금액을 직접 입력해 주세요.',
  },
  alreadyRecorded: '같은 날 같은 금액을 이미 기록했어요. 같은 입금이 아닌지 확인해 주세요.',
  match: {
    best: '금액이 딱 맞아요',
    others: '이 건일 수도 있어요',
    paymentCount_one: '{{count}}건',
    paymentCount_other: '{{count}}건',
    sameSender: '이름 일치',
    otherSender: '이름 다름',
    correctRate: '원천징수 {{rate}}로 계산하면 맞아요. 세율도 함께 고칠게요.',
    removeWithholding: '세금을 떼지 않은 금액이에요. 원천징수 없음으로 함께 고칠게요.',
  },
  noMatch: '금액이 딱 맞는 건이 없어요',
  manual: {
    start: '직접 고르기',
    title: '어떤 건의 입금인가요?',
    shortfall: '{{amount}}은 받을 돈으로 남아요',
    writtenOff: '{{amount}}은 안 받기로 해요',
    keepOwed: '나중에 받기',
    showMatches: '딱 맞는 건 다시 보기',
  },
  nothingOwed: '입금을 기다리는 작업이 없어요',
};
