import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import type { TripBooking } from '@/api/schema';
import { FactRows, showToast, type Fact } from '@/components/common';
import { Card, Column, IconButton, Row, Text } from '@/components/ui';
import { useDevice } from '@/device/DeviceContext';
import { formatDate, formatTime } from '@/i18n/dates';
import { formatExactPrice } from '@/i18n/money';
import { createStyles, radius, spacing } from '@/theme';

import type { OwnedSegment } from '../segments';

export function BookingReference({ code }: { code: string }) {
  const { t } = useTranslation('trips');
  const { clipboard } = useDevice();
  const styles = useStyles();

  function copyCode() {
    clipboard.copyText(code);
    showToast(t('segment.referenceCopied'));
  }

  return (
    <Row style={styles.reference}>
      <Column fill>
        <Text variant="caption" color="caption">
          {t('segment.reference')}
        </Text>
        <Text variant="headline" selectable>
          {code}
        </Text>
      </Column>
      <IconButton icon={Copy} color="accent" label={t('segment.copyReference')} onPress={copyCode} />
    </Row>
  );
}

export function BookingDetails({ booking, segment }: { booking: TripBooking; segment: OwnedSegment }) {
  const { t } = useTranslation(['trips', 'search']);
  const styles = useStyles();
  const deadline = segment.freeCancellationUntil;
  const facts: Fact[] = [
    [t('segment.travellers'), segment.travellerNames.join(', ')],
    [t('segment.seat'), segment.seat],
    [t('segment.cabin'), segment.cabin && t(`search:cabins.${segment.cabin}`)],
    [t('segment.room'), segment.room],
    [t('segment.freeCancellation'), deadline && `${formatDate(deadline)}, ${formatTime(deadline)}`],
    [t('segment.bookedWith'), booking.providerName],
    [
      t('segment.total'),
      booking.amount && booking.currency && formatExactPrice(booking.amount, booking.currency),
    ],
    [t('segment.notes'), segment.notes],
  ];
  return (
    <Card style={styles.card}>
      {segment.confirmationCode ? <BookingReference code={segment.confirmationCode} /> : null}
      <FactRows facts={facts} />
      <Text variant="caption" color="caption">
        {t(`segment.sources.${booking.source}`)}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  card: { gap: spacing.md },
  reference: {
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.inset,
    backgroundColor: colors.inset,
  },
}));
