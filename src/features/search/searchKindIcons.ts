import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import CarFront from 'lucide-react-native/icons/car-front';
import Plane from 'lucide-react-native/icons/plane';

import type { SearchKind } from './criteria';

export const SEARCH_KIND_ICONS: Record<SearchKind, LucideIcon> = {
  flight: Plane,
  hotel: BedDouble,
  car: CarFront,
};
