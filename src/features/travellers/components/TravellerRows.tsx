import BookUser from 'lucide-react-native/icons/book-user';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import type { TravellerSummary } from '@/api/schema';
import { Icon, IconTile, LinkRow, ListRow } from '@/components/ui';
import { addToDate, formatDate, getToday } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';
import { size } from '@/theme';

// Many countries require this much remaining validity on entry.
const EXPIRY_WARNING_MONTHS = 6;

const VALIDITY_TONES = { valid: 'success', expiring: 'warning', expired: 'danger' } as const;

interface RowProps {
  traveller: TravellerSummary;
  onPress: () => void;
}

function classifyExpiry(expiry: string, requiredUntil = expiry): keyof typeof VALIDITY_TONES {
  if (expiry < getToday()) {
    return 'expired';
  }
  const warningDate = addToDate(getToday(), EXPIRY_WARNING_MONTHS, 'months');
  return expiry < warningDate || expiry < requiredUntil ? 'expiring' : 'valid';
}

export function TravellerRow({ traveller, onPress }: RowProps) {
  const { t } = useTranslation('travellers');
  return (
    <LinkRow
      leading={<IconTile icon={UserRound} />}
      title={`${traveller.firstName} ${traveller.lastName}`}
      subtitle={t('born', { date: formatDate(traveller.birthDate, 'withYear') })}
      onPress={onPress}
    />
  );
}

export function PassportRow({
  traveller: { passportLast4, passportExpiry, nationalityName },
  requiredUntil,
  onPress,
}: RowProps & { requiredUntil?: string }) {
  const { t } = useTranslation('travellers');
  if (!passportLast4 || !passportExpiry) {
    return (
      <ListRow
        leading={<IconTile icon={BookUser} tone="neutral" />}
        title={t('passport.add')}
        titleColor="accent"
        subtitle={t('passport.purpose')}
        onPress={onPress}
      />
    );
  }
  const validity = classifyExpiry(passportExpiry, requiredUntil);
  return (
    <ListRow
      leading={<IconTile icon={BookUser} />}
      title={t('passport.masked', { last4: passportLast4 })}
      subtitle={joinDetails(
        nationalityName,
        t(`passport.${validity}`, {
          date: formatDate(passportExpiry, validity === 'valid' ? 'monthAndYear' : 'withYear'),
        }),
      )}
      trailing={
        <Icon
          icon={validity === 'valid' ? CircleCheck : TriangleAlert}
          size={size.iconLarge}
          color={VALIDITY_TONES[validity]}
        />
      }
      onPress={onPress}
    />
  );
}
