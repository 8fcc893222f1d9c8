export { CalendarSettingsScreen as default } from '../../features/deviceCalendar/CalendarSettingsScreen';
