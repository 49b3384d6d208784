import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet } from 'react-native';

import type { SegmentLocation } from '@/api/schema';
import { showToast } from '@/components/common';
import { Badge, Card, Column, Divider, IconTile, LinkRow, Row, RowCard, Text } from '@/components/ui';
import { countDaysBetween, countStartedDays } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';
import { spacing } from '@/theme';

import type { OwnedSegment } from '../segments';
import { EntryStatus } from '../timeline/EntryCard';
import { KIND_STYLES } from './kindStyles';
import { SegmentPhoto } from './SegmentPhoto';
import { SegmentTimes } from './SegmentTimes';

type OwnedStay = Exclude<OwnedSegment, { kind: 'flight' }>;

function formatAddress({ name, address, city }: SegmentLocation): string {
  return [name !== city && name, address, !address?.includes(city) && city].filter(Boolean).join(', ');
}

export function StaySummary({ stay }: { stay: OwnedStay }) {
  const { t } = useTranslation('trips');
  const { startAt, endAt } = stay;
  const isHotel = stay.kind === 'hotel';
  const duration = isHotel
    ? t('counts.night', { count: countDaysBetween(startAt, endAt) })
    : t('counts.day', { count: countStartedDays(startAt, endAt) });
  return (
    <>
      <Card style={styles.summary}>
        <SegmentPhoto url={stay.photoUrl} style={styles.photo} />
        <Column gap="md" style={styles.content}>
          <Row wrap gap="xs" justify="space-between">
            <Badge {...KIND_STYLES[stay.kind]} label={duration} />
            <EntryStatus segment={stay} at={startAt} />
          </Row>
          <Column>
            <Text variant="headline">{stay.name}</Text>
            {stay.kind === 'car' && stay.vehicle !== null && <Text color="secondary">{stay.vehicle}</Text>}
          </Column>
          <Divider />
          <SegmentTimes
            segment={stay}
            start={{
              title: t(isHotel ? 'timeline.checkIn' : 'timeline.pickup'),
              details: isHotel ? [] : [stay.startLocation.name],
            }}
            end={{
              title: t(isHotel ? 'timeline.checkOut' : 'timeline.dropOff'),
              details: isHotel ? [] : [stay.endLocation.name],
            }}
          />
        </Column>
      </Card>
      <StayContacts stay={stay} />
    </>
  );
}

function StayContacts({ stay }: { stay: OwnedStay }) {
  const { t } = useTranslation('trips');
  const { phone } = stay;
  const addresses = [...new Set([stay.startLocation, stay.endLocation].map(formatAddress))].filter(Boolean);
  if (addresses.length === 0 && !phone) {
    return null;
  }

  function openUrl(url: string) {
    Linking.openURL(url).catch(() => showToast(t('segment.cannotOpen'), 'danger'));
  }

  function openMap(address: string) {
    openUrl(
      `${Platform.OS === 'ios' ? 'maps' : 'geo'}:0,0?q=${encodeURIComponent(`${stay.name}, ${address}`)}`,
    );
  }

  return (
    <RowCard>
      {addresses.map((address, index) => (
        <LinkRow
          key={address}
          leading={<IconTile icon={MapPin} />}
          title={address}
          subtitle={joinDetails(
            addresses.length > 1 && t(index === 0 ? 'timeline.pickup' : 'timeline.dropOff'),
            t('segment.directions'),
          )}
          onPress={() => openMap(address)}
        />
      ))}
      {phone ? (
        <LinkRow
          leading={<IconTile icon={Phone} />}
          title={phone}
          subtitle={t('segment.call')}
          onPress={() => openUrl(`tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`)}
        />
      ) : null}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 0, padding: 0, overflow: 'hidden' },
  photo: { width: '100%', height: 168 },
  content: { padding: spacing.lg },
});
