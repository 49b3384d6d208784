export { FareCalendarScreen } from './screens/FareCalendarScreen';
