/** What the home-screen widgets draw. ios/FarewingWidgets/WidgetSnapshot.swift mirrors these types. */
import type { Tone } from '@/theme';

/** A widget ignores a snapshot of another version, until the app replaces it. */
export const WIDGET_SNAPSHOT_VERSION = 1;
export const MAX_ALERT_CHANGE_COUNT = 3;

/** Text that a widget switches by itself at `changesAt`, in epoch milliseconds. */
export interface TimedText {
  before: string;
  changesAt: number;
  after: string;
}

export interface WidgetBadge {
  label: string;
  tone: Tone;
}

export interface EmptyState {
  title: string;
  message: string;
}

export interface EntryFlight {
  airlineCode: string;
  airlineColor: string | null;
  origin: string;
  destination: string;
  status: WidgetBadge | null;
  gate: string | null;
}

/** A departure, landing, check-in, check-out, pick-up or drop-off. */
export interface TripEntry {
  kind: 'flight' | 'hotel' | 'car';
  url: string;
  /** The end of the countdown, in epoch milliseconds. */
  at: number;
  label: string;
  title: string;
  flight: EntryFlight | null;
  countdownPrefix: string;
  time: TimedText;
  asOf: TimedText;
}

export interface TripsContent {
  url: string;
  emptyState: EmptyState;
  /** In travel order. The widget shows the first one whose `at` is in the future. */
  entries: TripEntry[];
}

export interface AlertChange {
  url: string;
  title: string;
  price: string;
  isDrop: boolean;
  difference: string;
  accessibilityLabel: string;
}

export interface AlertsContent {
  url: string;
  title: string;
  emptyState: EmptyState;
  asOf: TimedText | null;
  changes: AlertChange[];
}

export interface WidgetSnapshot {
  version: number;
  trips: TripsContent;
  alerts: AlertsContent;
}

export interface HomeScreenWidgets {
  /** Stores `snapshot` for the widgets, which read it while the app is closed, and redraws them. */
  saveSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}

export function resolveTimedText({ before, changesAt, after }: TimedText, now: number): string {
  return now < changesAt ? before : after;
}

export function findCurrentEntry({ entries }: TripsContent, now: number): TripEntry | undefined {
  return entries.find(entry => entry.at > now);
}
