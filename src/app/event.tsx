export { EventScreen as default } from '../features/deviceCalendar/EventScreen';
