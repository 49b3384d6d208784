import type { LucideIcon } from 'lucide-react-native';
import Plug from 'lucide-react-native/icons/plug';
import Tv from 'lucide-react-native/icons/tv';
import Utensils from 'lucide-react-native/icons/utensils';
import Wifi from 'lucide-react-native/icons/wifi';

import type { FlightAmenity } from './flightRows';

export const FLIGHT_AMENITIES: { amenity: FlightAmenity; icon: LucideIcon }[] = [
  { amenity: 'wifi', icon: Wifi },
  { amenity: 'power', icon: Plug },
  { amenity: 'meal', icon: Utensils },
  { amenity: 'entertainment', icon: Tv },
];
