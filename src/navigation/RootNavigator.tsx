import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { AirportGuideScreen } from '@/features/airport-guide';
import { AlertDetailScreen, AlertFormScreen } from '@/features/alerts';
import { SignInScreen } from '@/features/auth';
import { BudgetSearchScreen } from '@/features/budget-search';
import {
  BookingScreen,
  CardFormScreen,
  CardsScreen,
  CheckoutScreen,
  ProviderSiteScreen,
} from '@/features/checkout';
import { LaterFlightsScreen } from '@/features/connections';
import { FareCalendarScreen } from '@/features/fare-calendar';
import { ForecastScreen } from '@/features/forecast';
import {
  ForwardingScreen,
  GmailScreen,
  MailDetailScreen,
  MailListScreen,
  SenderFormScreen,
} from '@/features/mail-import';
import { InboxScreen, NotificationSettingsScreen } from '@/features/notifications';
import { OfferDetailScreen, ResultsScreen } from '@/features/offers';
import { CreatePollScreen, PollScreen, PollsScreen } from '@/features/polls';
import { CreditsScreen } from '@/features/profile';
import { TravellerFormScreen, TravellersScreen } from '@/features/travellers';
import {
  BookingFormScreen,
  FlightScreen,
  SegmentScreen,
  SharedTripScreen,
  TripDetailScreen,
} from '@/features/trips';
import { motion } from '@/theme';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const animation = useReducedMotion() ? 'none' : 'slide_from_right';
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation, animationDuration: motion.navigationMs }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Results" component={ResultsScreen} />
      <Stack.Screen name="Forecast" component={ForecastScreen} />
      <Stack.Screen name="FareCalendar" component={FareCalendarScreen} />
      <Stack.Screen name="BudgetSearch" component={BudgetSearchScreen} />
      <Stack.Screen name="OfferDetail" component={OfferDetailScreen} />
      <Stack.Screen name="Checkout" component={CheckoutScreen} />
      <Stack.Screen name="Booking" component={BookingScreen} />
      <Stack.Screen name="ProviderSite" component={ProviderSiteScreen} />
      <Stack.Screen name="Cards" component={CardsScreen} />
      <Stack.Screen name="CardForm" component={CardFormScreen} />
      <Stack.Screen name="TripDetail" component={TripDetailScreen} />
      <Stack.Screen name="Flight" component={FlightScreen} />
      <Stack.Screen name="LaterFlights" component={LaterFlightsScreen} />
      <Stack.Screen name="FlightSegment" component={SegmentScreen} />
      <Stack.Screen name="HotelSegment" component={SegmentScreen} />
      <Stack.Screen name="CarSegment" component={SegmentScreen} />
      <Stack.Screen name="BookingForm" component={BookingFormScreen} />
      <Stack.Screen name="SharedTrip" component={SharedTripScreen} />
      <Stack.Screen name="AirportGuide" component={AirportGuideScreen} />
      <Stack.Screen name="AlertDetail" component={AlertDetailScreen} />
      <Stack.Screen name="AlertForm" component={AlertFormScreen} />
      <Stack.Screen name="Forwarding" component={ForwardingScreen} />
      <Stack.Screen name="SenderForm" component={SenderFormScreen} />
      <Stack.Screen name="Gmail" component={GmailScreen} />
      <Stack.Screen name="MailList" component={MailListScreen} />
      <Stack.Screen name="MailDetail" component={MailDetailScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Travellers" component={TravellersScreen} />
      <Stack.Screen name="TravellerForm" component={TravellerFormScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
      <Stack.Screen name="Polls" component={PollsScreen} />
      <Stack.Screen name="Poll" component={PollScreen} />
      <Stack.Screen name="CreatePoll" component={CreatePollScreen} />
      <Stack.Screen name="Inbox" component={InboxScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    </Stack.Navigator>
  );
}
