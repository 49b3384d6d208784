import moment from 'moment';

export function getFutureDate(daysFromToday: number): string {
  return moment.utc().add(daysFromToday, 'days').format('YYYY-MM-DD');
}

/** A month whose days are all bookable. */
export function getTravelMonth(): moment.Moment {
  return moment.utc().add(2, 'months');
}
