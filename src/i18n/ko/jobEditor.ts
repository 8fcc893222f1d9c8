import type { jobEditor as english } from '../en/jobEditor';

export const jobEditor: typeof english = {};
