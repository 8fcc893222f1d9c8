export { NewJobScreen as default } from '../../features/jobEditor/NewJobScreen';
