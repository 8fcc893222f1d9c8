import { getClientKey } from './client';

const SENDER_LABEL_PATTERN = /(?:입금자명?|입금인|보낸 ?(?:분|사람|이)|송금인|의뢰인|적요)[\s:]+/;
/** `가나기획님이`, `가나기획님으로부터` */
const SENDER_SUFFIX_PATTERN = / ?님(?:이|께서|으로부터)(?![가-힣])/;

/** Text that is never part of the sender's name. Each match ends a field. */
const BOILERPLATE_PATTERNS = [
  // The carrier's and the bank's tags: `[Web발신]`, `<새마을금고>`.
  /\[[^\]\n]*\]|<[^>\n]*>/g,
  // The receiving account: `→ 내 토스뱅크 통장`, `입출금통장(1234)`.
  /(?:→|->).*|(?<!\S)(?:내 (?:\S+ )?)?\S*(?:통장|계좌)(?:번호|으로|로|에)?(?:\(\d*\)?)?(?![^\s:])/g,
  // The account holder: `가*다(1234)`, `홍길동님`.
  /(?<!\S)(?:[가-힣*]{2,4}\(\d{4}\)|[가-힣*]+ ?(?:고객)?님의?(?!\S))/g,
  // The kind of transaction: `입금`, `전자금융입금`, `입금되었습니다`, `입출금 알림`.
  /(?:전자금융|인터넷|스마트폰|모바일|타행|당행|창구|CMS|FBS|ATM)?(?:이체)?입출?금(?: ?(?:금?액|알림|안내|완료|내역|일시|일자?)|[되됐했하]\S*)?(?![가-힣])/g,
  // Other labels, and the verb of a sentence.
  /(?<!\S)(?:(?:거래)?(?:일시|일자|시간|금액|구분)|보냈\S+|송금[했하]\S+|입니다)(?![가-힣])/g,
  // A bank's name that cannot be a word of a company's name.
  /(?<!\S)(?:\S*(?:은행|뱅킹)|(?:카카오|토스|케이|iM)뱅크|(?:NH)?농협|새마을금고|우체국|수협|신협)(?![가-힣])/g,
];

/** A bank's short name or a particle. It is ignored only as a whole field, because `우리 기획` is a name. */
const IGNORED_FIELD_PATTERN =
  /^(?:KB|NH|IBK|SC|BNK|DGB|MG|KDB)? ?(?:국민|신한|우리|하나|기업|제일|씨티|산업|부산|대구|경남|광주|전북|제주|[이가을를])?$/;
const OUTER_PUNCTUATION_PATTERN = /^[\s,.:;/|·!+")-]+|[\s,.:;/|·!+"(-]+$/g;
const MIN_COMPARED_NAME_LENGTH = 2;

/** Returns the sender in `text`, a notification whose amounts, dates and account numbers are already removed. */
export function findSenderName(text: string): string | null {
  const [, textAfterLabel] = text.split(SENDER_LABEL_PATTERN);
  if (textAfterLabel !== undefined) return listNameFields(textAfterLabel)[0] ?? null;

  const suffixIndex = text.search(SENDER_SUFFIX_PATTERN);
  if (suffixIndex !== -1) return listNameFields(text.slice(0, suffixIndex)).at(-1) ?? null;

  return listNameFields(text)[0] ?? null;
}

/** One name can contain the other, because banks truncate long names and senders append memos. */
export function isSenderOfClient(senderName: string | null, client: string): boolean {
  const senderKey = getClientKey(senderName ?? '');
  const clientKey = getClientKey(client);
  if (Math.min(senderKey.length, clientKey.length) < MIN_COMPARED_NAME_LENGTH) return false;
  return senderKey.includes(clientKey) || clientKey.includes(senderKey);
}

function listNameFields(text: string): string[] {
  return BOILERPLATE_PATTERNS.reduce((remainingText, pattern) => remainingText.replace(pattern, '\n'), text)
    .split('\n')
    .map((field) => field.replace(OUTER_PUNCTUATION_PATTERN, ''))
    .filter((field) => /[가-힣a-z]/i.test(field) && !IGNORED_FIELD_PATTERN.test(field));
}
