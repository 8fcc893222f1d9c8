import { range } from 'es-toolkit';

import { buildDeviceEvent, HOLIDAY_CALENDAR, HOME_CALENDAR, WORK_CALENDAR } from './buildDeviceEvent';
import type { SampleContext } from './sampleContext';
import { addDays } from '../../src/domain/dates';
import type { DeviceEvent } from '../../src/domain/deviceEvent';

const THURSDAY_INDEX = 4;

export function getSampleCalendars({ selectText }: SampleContext) {
  return {
    home: { ...HOME_CALENDAR, title: selectText('집', 'Home') },
    work: { ...WORK_CALENDAR, title: selectText('업무', 'Work') },
    birthdays: { ...HOLIDAY_CALENDAR, id: 'birthdays', title: selectText('생일', 'Birthdays') },
    holidays: { ...HOLIDAY_CALENDAR, title: selectText('대한민국의 휴일', 'Holidays in South Korea') },
  };
}

export function listSampleDeviceEvents(context: SampleContext): DeviceEvent[] {
  const { currentDate, selectText, getNthWeekday } = context;
  const { home, birthdays } = getSampleCalendars(context);
  const pilatesInstances = range(12).map((index) => ({
    title: selectText('필라테스', 'Pilates'),
    startDate: addDays(getNthWeekday(-2, THURSDAY_INDEX, 1), index * 14),
    startTime: '08:00',
    endTime: '08:50',
    isRecurring: true,
  }));
  return [
    ...pilatesInstances,
    {
      title: selectText('치과', 'Dentist'),
      startDate: addDays(currentDate, -14),
      startTime: '17:00',
      endTime: '17:30',
    },
    {
      title: selectText('저녁 약속', 'Dinner'),
      startDate: currentDate,
      startTime: '19:00',
      endTime: '21:00',
      location: selectText('을지로', 'Euljiro'),
    },
    {
      title: selectText('부산 가족 여행', 'Family trip to Busan'),
      startDate: addDays(currentDate, 23),
      endDate: addDays(currentDate, 25),
    },
    {
      title: selectText('엄마 생신', 'Mum’s birthday'),
      startDate: addDays(currentDate, 3),
      calendar: birthdays,
    },
  ].map((fields) => buildDeviceEvent({ calendar: home, ...fields }));
}
