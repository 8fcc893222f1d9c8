export { ScheduleTypesScreen as default } from '../../features/settings/scheduleTypes/ScheduleTypesScreen';
