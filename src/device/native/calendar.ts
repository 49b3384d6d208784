import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarEvent, DeviceCalendar } from '../calendar';

async function listWritableCalendars(): Promise<Calendar.Calendar[]> {
  const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  return calendars.filter(({ allowsModifications }) => allowsModifications);
}

async function getDefaultCalendar(): Promise<Calendar.Calendar> {
  if (Platform.OS === 'ios') {
    return Calendar.getDefaultCalendarAsync();
  }
  const calendars = await listWritableCalendars();
  return calendars.find(({ isPrimary, isVisible }) => isPrimary && isVisible) ?? calendars[0];
}

function convertEvent({ startAt, endAt, ...fields }: CalendarEvent) {
  return { ...fields, startDate: new Date(startAt), endDate: new Date(endAt) };
}

export const calendar: DeviceCalendar = {
  async requestAccess() {
    if (!(await Calendar.requestCalendarPermissionsAsync()).granted) {
      return 'denied';
    }
    return (await listWritableCalendars()).length > 0 ? 'granted' : 'noCalendar';
  },
  async listEvents(start, end) {
    const calendarIds = (await listWritableCalendars()).map(({ id }) => id);
    const events = await Calendar.getEventsAsync(calendarIds, start, end);
    return events.map(({ id, notes }) => ({ id, notes: notes ?? '' }));
  },
  async createEvent(event) {
    await Calendar.createEventAsync((await getDefaultCalendar()).id, convertEvent(event));
  },
  async updateEvent(id, event) {
    await Calendar.updateEventAsync(id, convertEvent(event));
  },
  deleteEvent: id => Calendar.deleteEventAsync(id),
};
