export { JobListScreen as default } from '../../features/jobList/JobListScreen';
