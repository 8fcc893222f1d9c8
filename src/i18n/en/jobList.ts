export const jobList = {};
