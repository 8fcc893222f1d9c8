import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  name: '이름',
  tags: {
    addTitle: '새 태그',
    editTitle: '태그 수정',
    placeholder: '거래처나 일의 종류',
    duplicate: '같은 이름의 태그가 이미 있어요.',
  },
};
