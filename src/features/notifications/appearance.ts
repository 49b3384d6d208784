import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Luggage from 'lucide-react-native/icons/luggage';
import Mail from 'lucide-react-native/icons/mail';
import Split from 'lucide-react-native/icons/split';
import Tag from 'lucide-react-native/icons/tag';
import Ticket from 'lucide-react-native/icons/ticket';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';

import type { Notification } from '@/api/schema';
import type { Tone } from '@/theme';

interface Appearance {
  icon: LucideIcon;
  tone: Tone;
}

const APPEARANCES_BY_KIND: Partial<Record<Notification['kind'], Appearance>> = {
  gateChange: { icon: DoorOpen, tone: 'accent' },
  delay: { icon: Clock, tone: 'warning' },
  cancellation: { icon: Ban, tone: 'danger' },
  connectionAtRisk: { icon: TriangleAlert, tone: 'danger' },
  diversion: { icon: Split, tone: 'danger' },
  scheduleChange: { icon: CalendarClock, tone: 'warning' },
  priceDrop: { icon: TrendingDown, tone: 'success' },
  priceRise: { icon: TrendingUp, tone: 'danger' },
  baggageBelt: { icon: Luggage, tone: 'success' },
};

const ICONS_BY_CATEGORY: Partial<Record<Notification['category'], LucideIcon>> = {
  priceAlerts: Tag,
  bookings: Ticket,
  mailImport: Mail,
  polls: Users,
};

/** A newer server can send a kind or category that this version of the app does not know. */
export function getAppearance({ kind, category }: Notification): Appearance {
  return APPEARANCES_BY_KIND[kind] ?? { icon: ICONS_BY_CATEGORY[category] ?? Bell, tone: 'accent' };
}
