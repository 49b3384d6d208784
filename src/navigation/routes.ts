import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  createNavigationContainerRef,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Alert, MailDetail, OfferSnapshot, QuoteRequest, Search } from '@/api/schema';
import type { AirportGuideParams } from '@/features/airport-guide';
import type { ResultListParams } from '@/features/offers';
import type { PollSource } from '@/features/polls';
import type { BudgetSearchParams, FareCalendarParams, FlightCriteria } from '@/features/search';
import type { BookingPrefill } from '@/features/trips';

export type TabParamList = {
  Search: undefined;
  Trips: undefined;
  Alerts: undefined;
  FlightStatus: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Results: ResultListParams & { startedSearch?: Search };
  Forecast: { criteria: FlightCriteria };
  FareCalendar: FareCalendarParams;
  BudgetSearch: BudgetSearchParams;
  OfferDetail: ResultListParams & { itemId: string; offerId?: string };
  Checkout: {
    source: QuoteRequest;
    /** Its search is run again if `source` can no longer be quoted. */
    fallbackSnapshot?: OfferSnapshot;
    travellerIds?: string[];
    isChoosingCard?: boolean;
  };
  /** `travellerIds` are selected again if the booking fails and the user returns to the checkout. */
  Booking: { bookingId: string; travellerIds?: string[] };
  ProviderSite: { url: string; providerName: string };
  Cards: undefined;
  CardForm: undefined;
  TripDetail: { tripId: string };
  Flight: { flightKey: string };
  LaterFlights: { flightKey: string };
  FlightSegment: { tripId: string; segmentId: string };
  HotelSegment: { tripId: string; segmentId: string };
  CarSegment: { tripId: string; segmentId: string };
  BookingForm: {
    bookingId?: string;
    prefill?: BookingPrefill;
    mail?: Pick<MailDetail, 'id' | 'prefill'>;
    suggestedDate?: string;
  };
  SharedTrip: { token: string };
  AlertDetail: { alertId: string };
  AlertForm: { alert: Alert } | undefined;
  Polls: undefined;
  Poll: { token: string };
  CreatePoll: { source: PollSource };
  Forwarding: undefined;
  SenderForm: undefined;
  Gmail: { code?: string; state?: string; error?: string } | undefined;
  MailList: undefined;
  MailDetail: { mailId: string };
  Inbox: undefined;
  NotificationSettings: undefined;
  AirportGuide: AirportGuideParams;
  SignIn: undefined;
  Travellers: undefined;
  TravellerForm: { travellerId: string } | undefined;
  Credits: undefined;
};

export type TabName = keyof TabParamList;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends TabName> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

/** Navigates from outside a screen. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
