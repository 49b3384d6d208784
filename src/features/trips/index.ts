export { useInvalidateTrips, useTrip, useTripList } from './api';
export { TripSync } from './components/TripSync';
export { buildLocationValue, type BookingPrefill } from './form/bookingForm';
export { BookingFormScreen } from './screens/BookingFormScreen';
export { SegmentScreen } from './screens/SegmentScreen';
export { SharedTripScreen } from './screens/SharedTripScreen';
export { TripDetailScreen } from './screens/TripDetailScreen';
export { TripsScreen } from './screens/TripsScreen';
