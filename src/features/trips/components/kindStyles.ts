import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import CarFront from 'lucide-react-native/icons/car-front';
import Plane from 'lucide-react-native/icons/plane';

import type { Tone } from '@/theme';

import type { SegmentKind } from '../segments';

export const KIND_STYLES: Record<SegmentKind, { icon: LucideIcon; tone: Tone }> = {
  flight: { icon: Plane, tone: 'accent' },
  hotel: { icon: BedDouble, tone: 'hotel' },
  car: { icon: CarFront, tone: 'success' },
};
