import type { LucideIcon } from 'lucide-react-native';
import BaggageClaim from 'lucide-react-native/icons/baggage-claim';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Info from 'lucide-react-native/icons/info';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Luggage from 'lucide-react-native/icons/luggage';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sofa from 'lucide-react-native/icons/sofa';
import Toilet from 'lucide-react-native/icons/toilet';
import TrainFront from 'lucide-react-native/icons/train-front';
import Utensils from 'lucide-react-native/icons/utensils';

import type { AirportVenue } from '@/api/schema';
import type { Tone } from '@/theme';

import type { RouteStart } from './routing/routeStarts';

export const VENUE_SYMBOLS: Record<AirportVenue['type'], { icon: LucideIcon; tone: Tone }> = {
  food: { icon: Utensils, tone: 'warning' },
  shop: { icon: ShoppingBag, tone: 'hotel' },
  lounge: { icon: Sofa, tone: 'success' },
  other: { icon: Info, tone: 'neutral' },
};

export const LANDMARK_ICONS: Record<RouteStart['kind'], LucideIcon> = {
  position: LocateFixed,
  checkIn: Luggage,
  entrance: DoorOpen,
  station: TrainFront,
  baggageClaim: BaggageClaim,
  toilets: Toilet,
  checkpoint: ShieldCheck,
  gate: PlaneLanding,
};
