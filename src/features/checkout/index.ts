export { isOfferGoneError } from './api';
export { CardsRow } from './cards/CardsRow';
export { PendingBookingOpener } from './components/PendingBookingOpener';
export { BookingScreen } from './screens/BookingScreen';
export { CardFormScreen } from './screens/CardFormScreen';
export { CardsScreen } from './screens/CardsScreen';
export { CheckoutScreen } from './screens/CheckoutScreen';
export { ProviderSiteScreen } from './screens/ProviderSiteScreen';
