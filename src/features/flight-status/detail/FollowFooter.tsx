import { useNavigation } from '@react-navigation/native';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsSignedIn } from '@/api/session';
import { ScreenFooter } from '@/components/common';
import { Button, Column, IconButton, IconTile, Row, Text } from '@/components/ui';
import { useNotificationPermission } from '@/features/notifications';
import { formatFlightNumber } from '@/i18n/text';

import { useTrackFlight, useUntrackFlight } from '../hooks/useTrackedFlights';
import type { LiveFlight } from '../liveFlight';
import { FollowPopup } from './FollowPopup';

interface FollowFooterProps {
  flight: LiveFlight;
  /** Undefined unless the user follows the flight. */
  tracking?: { id: string; label: string };
}

export function FollowFooter({ flight, tracking }: FollowFooterProps) {
  const { t } = useTranslation('flightStatus');
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const { requestPermission } = useNotificationPermission();
  const trackFlight = useTrackFlight();
  const untrackFlight = useUntrackFlight();
  const [isPopupRequested, setIsPopupRequested] = useState(false);

  /** For a guest, the popup opens after sign-in. */
  function openPopup() {
    setIsPopupRequested(true);
    if (!isSignedIn) {
      navigation.navigate('SignIn');
    }
  }

  async function saveLabel(label: string) {
    await trackFlight.mutateAsync({ flightKey: flight.flightKey, label });
    requestPermission();
  }

  return (
    <ScreenFooter>
      {tracking ? (
        <Row gap="sm">
          <IconTile icon={BellRing} />
          <Column fill>
            <Text variant="value" numberOfLines={2} isCompact>
              {tracking.label || t('follow.following')}
            </Text>
            {tracking.label !== '' && (
              <Text variant="caption" color="caption" isCompact>
                {t('follow.following')}
              </Text>
            )}
          </Column>
          <IconButton icon={Pencil} color="secondary" label={t('follow.editLabel')} onPress={openPopup} />
          <Button
            size="small"
            isCompact
            variant="neutral"
            label={t('follow.stop')}
            isLoading={untrackFlight.isPending}
            onPress={() => untrackFlight.mutate(tracking.id)}
          />
        </Row>
      ) : (
        <Button icon={BellPlus} label={t('follow.start')} onPress={openPopup} />
      )}
      <FollowPopup
        isOpen={isPopupRequested && isSignedIn}
        flightNumber={formatFlightNumber(flight)}
        currentLabel={tracking?.label}
        onSave={saveLabel}
        onClose={() => setIsPopupRequested(false)}
      />
    </ScreenFooter>
  );
}
