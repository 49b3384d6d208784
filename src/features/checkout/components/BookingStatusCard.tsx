import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { InAppBooking } from '@/api/schema';
import { Card, Column, Icon, Text } from '@/components/ui';
import { BookingReference } from '@/features/trips';
import { formatExactPrice } from '@/i18n/money';
import { formatEmailAddress } from '@/i18n/text';
import { radius, spacing, useTheme, type Tone } from '@/theme';

import { formatCardName } from '../cards/describeCard';

const CIRCLE_DIAMETER = 64;

interface StatusDescription {
  /** A spinner takes the place of a missing icon. */
  icon?: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
}

function describeStatus(booking: InAppBooking): StatusDescription {
  const provider = booking.snapshot.providerName;
  const card = formatCardName({ brand: booking.cardBrand, last4: booking.cardLast4 });
  switch (booking.status) {
    case 'pending':
      return {
        tone: 'accent',
        title: t('checkout:booking.pending.title', { provider }),
        message: t('checkout:booking.pending.message'),
      };
    case 'confirmed':
      return {
        icon: Check,
        tone: 'success',
        title: t('checkout:booking.confirmed.title'),
        message: t('checkout:booking.confirmed.message', {
          provider,
          email: formatEmailAddress(booking.contact.email),
        }),
      };
    case 'failed':
      return {
        icon: X,
        tone: 'danger',
        title: t(`checkout:booking.failed.${booking.failureReason ?? 'providerDeclined'}`, { provider }),
        message: t('checkout:booking.failed.message', { card }),
      };
    case 'cancelled': {
      const refund = Number(booking.refundAmount);
      const price = formatExactPrice(refund, booking.price.currency);
      return {
        icon: Ban,
        tone: 'warning',
        title: t('checkout:booking.cancelled.title', { provider }),
        message:
          refund > 0
            ? t('checkout:booking.cancelled.refund', { price, card })
            : t('checkout:booking.cancelled.noRefund'),
      };
    }
  }
}

export function BookingStatusCard({ booking }: { booking: InAppBooking }) {
  const { colors } = useTheme();
  const { icon, tone, title, message } = describeStatus(booking);
  return (
    <Card>
      <Column align="center" gap="xs" aria-live="polite" style={styles.status}>
        <View style={[styles.circle, { backgroundColor: colors[`${tone}Tint`] }]}>
          {icon ? (
            <Icon icon={icon} size={spacing.xxl} color={tone} strokeWidth={2.5} />
          ) : (
            <ActivityIndicator aria-label={t('loading')} size="large" color={colors[tone]} />
          )}
        </View>
        <Text variant="headline" role="heading" align="center">
          {title}
        </Text>
        <Text color="secondary" align="center" style={styles.message}>
          {message}
        </Text>
      </Column>
      {booking.confirmationCode !== null && <BookingReference code={booking.confirmationCode} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { paddingVertical: spacing.sm },
  circle: {
    width: CIRCLE_DIAMETER,
    height: CIRCLE_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radius.pill,
  },
  message: { alignSelf: 'stretch' },
});
