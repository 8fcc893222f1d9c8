import type { attachments as english } from '../en/attachments';

export const attachments: typeof english = {
  title: '첨부',
  emptyHint: '계약서, 시안, 정산 내역을 작업과 함께 보관해요.',
  kinds: { photo: '사진', file: '파일', link: '링크' },
  add: { photo: '사진 추가', file: '파일 추가', link: '링크 추가' },
  adding: '첨부하고 있어요…',
  open: '{{name}} 열기',
  remove: '{{name}} 삭제',
  unavailable: '파일을 찾을 수 없어요',
  linkField: '링크 주소',
  viewer: {
    position: '{{number}} / {{total}}',
    previous: '이전 사진',
    next: '다음 사진',
    share: '사진 공유',
  },
  errors: {
    invalidLink: 'http:// 또는 https://로 시작하는 주소를 입력해 주세요.',
    tooLarge: '{{name}} 파일은 {{limit}}가 넘어서 첨부하지 못했어요.',
    severalTooLarge: '파일 {{oversizedCount}}개는 {{limit}}가 넘어서 첨부하지 못했어요.',
    attachFailed: '첨부하지 못했어요. 저장 공간을 확인하고 다시 시도해 주세요.',
    draftClosed: '첨부가 끝나기 전에 작업을 닫았어요. 다시 첨부해 주세요.',
    openFailed: '첨부를 열지 못했어요.',
  },
};
