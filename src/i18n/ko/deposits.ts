import type { deposits as english } from '../en/deposits';

export const deposits: typeof english = {};
