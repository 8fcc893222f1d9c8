import type { jobList as english } from '../en/jobList';

export const jobList: typeof english = {};
