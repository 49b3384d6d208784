import type { LucideIcon } from 'lucide-react-native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flower2 from 'lucide-react-native/icons/flower-2';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Snowflake from 'lucide-react-native/icons/snowflake';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Utensils from 'lucide-react-native/icons/utensils';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import Wifi from 'lucide-react-native/icons/wifi';

import type { Hotel } from '@/api/schema';

import type { HotelAmenity } from './hotelFilters';

/** The most distinctive first. */
export const HOTEL_AMENITIES: { amenity: HotelAmenity; icon: LucideIcon }[] = [
  { amenity: 'pool', icon: WavesLadder },
  { amenity: 'spa', icon: Flower2 },
  { amenity: 'gym', icon: Dumbbell },
  { amenity: 'parking', icon: SquareParking },
  { amenity: 'restaurant', icon: Utensils },
  { amenity: 'wifi', icon: Wifi },
  { amenity: 'airConditioning', icon: Snowflake },
  { amenity: 'petFriendly', icon: PawPrint },
  { amenity: 'accessible', icon: Accessibility },
];

export function listAmenities(hotel: Hotel): typeof HOTEL_AMENITIES {
  return HOTEL_AMENITIES.filter(({ amenity }) => hotel.amenities.includes(amenity));
}
