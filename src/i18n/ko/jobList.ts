import type { jobList as english } from '../en/jobList';

export const jobList: typeof english = {
  search: '작업, 거래처, 메모 검색',
  matchDeposit: '입금 문자로 찾기',
  filters: { all: '전체', open: '진행 중', unpaid: '미입금', paid: '입금 완료' },
  tagFilter: { label: '태그', title: '어떤 태그만 볼까요?', all: '모든 태그' },
  noFee: '작업비 없음',
  paymentDetails: '입금 내역',
  totalOwed: '받을 돈 합계',
  laterInMonth: '{{month}} 남은 입금',
  selection: {
    start: '여러 건 선택',
    total: '선택한 금액',
  },
  empty: {
    open: '진행 중인 작업이 없어요',
    unpaid: '지금은 받을 돈이 없어요',
    paid: '입금이 끝난 작업이 아직 없어요',
    noResults: '찾는 작업이 없어요',
    noResultsHint: '다른 단어나 초성으로 찾아보세요.',
    showAll: '전체 작업 보기',
  },
};
