import { useTranslation } from 'react-i18next';

import type { TripBooking } from '@/api/schema';
import { CopyField, FactRows, type Fact } from '@/components/common';
import { Card } from '@/components/ui';
import { BookingAttachments } from '@/features/mail-import';
import { formatDate, formatTime } from '@/i18n/dates';
import { formatExactPrice } from '@/i18n/money';

import type { OwnedSegment } from '../segments';

export function BookingReference({ code }: { code: string }) {
  const { t } = useTranslation('trips');
  return (
    <CopyField
      label={t('segment.reference')}
      value={code}
      copyLabel={t('segment.copyReference')}
      copiedMessage={t('segment.referenceCopied')}
    />
  );
}

export function BookingDetails({ booking, segment }: { booking: TripBooking; segment: OwnedSegment }) {
  const { t } = useTranslation(['trips', 'search']);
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
    [t('segment.source'), t(`segment.sources.${booking.source}`)],
  ];
  return (
    <>
      <BookingAttachments bookingId={booking.id} />
      <Card>
        {segment.confirmationCode ? <BookingReference code={segment.confirmationCode} /> : null}
        <FactRows facts={facts} />
      </Card>
    </>
  );
}
