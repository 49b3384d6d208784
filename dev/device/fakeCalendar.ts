import type { CalendarEvent, DeviceCalendar } from '@/device/calendar';

export function createFakeCalendar(): DeviceCalendar & { events: Map<string, CalendarEvent> } {
  const events = new Map<string, CalendarEvent>();
  let createdCount = 0;
  return {
    events,
    requestAccess: async () => 'granted',
    listEvents: async (start, end) =>
      [...events]
        .filter(([, event]) => new Date(event.startAt) <= end && new Date(event.endAt) >= start)
        .map(([id, { notes }]) => ({ id, notes })),
    async createEvent(event) {
      createdCount += 1;
      events.set(`event-${createdCount}`, event);
    },
    async updateEvent(id, event) {
      events.set(id, event);
    },
    async deleteEvent(id) {
      events.delete(id);
    },
  };
}
