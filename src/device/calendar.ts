export interface CalendarEvent {
  title: string;
  /** ISO date-times with a UTC offset. */
  startAt: string;
  endAt: string;
  timeZone: string;
  location: string;
  notes: string;
}

export interface DeviceCalendar {
  /** Asks for permission if the user has not decided yet. */
  requestAccess(): Promise<'granted' | 'denied' | 'noCalendar'>;
  /** Lists the events of all writable calendars in a period. */
  listEvents(start: Date, end: Date): Promise<{ id: string; notes: string }[]>;
  createEvent(event: CalendarEvent): Promise<void>;
  updateEvent(id: string, event: CalendarEvent): Promise<void>;
  deleteEvent(id: string): Promise<void>;
}
