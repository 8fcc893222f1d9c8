import type { JobSummary } from './entries';
import { normalizeSearchText } from './searchText';

/** A bank can truncate a name inside its closing `(주)`. */
const COMPANY_FORM_PATTERN = /\(?[주유사재]\)|\([주유사재]$|주식회사|유한회사|[사재]단법인/g;

/** Names are of one client when they differ only in case, spacing or a company form such as `(주)`. */
export function getClientKey(clientName: string): string {
  return normalizeSearchText(clientName.normalize('NFKC')).replace(COMPANY_FORM_PATTERN, '');
}

/** Equal for jobs that can share an invoice or a deposit. A job with no client has a key of its own. */
export function getPayerKey({ id, client }: Pick<JobSummary, 'id' | 'client'>): string {
  return client === '' ? `job:${id}` : `client:${getClientKey(client)}`;
}
