export { StoredJobScreen as default } from '../../features/jobEditor/StoredJobScreen';
