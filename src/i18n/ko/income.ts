import type { income as english } from '../en/income';

export const income: typeof english = {};
