import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TripDetail } from '@/api/schema';
import { showErrorToast, showToast } from '@/components/common';
import { ConfirmDialog, Sheet } from '@/components/modals';
import { Button, Column, IconButton, IconTile, ListRow, Row, Text, TextButton } from '@/components/ui';
import { useDevice } from '@/device/DeviceContext';
import { formatDateRange } from '@/i18n/dates';
import { createStyles, radius, spacing } from '@/theme';

import { useTripUpdate } from '../api';

export function ShareTripSheet({
  trip,
  isOpen,
  onClose,
}: {
  trip: TripDetail;
  isOpen: boolean;
  onClose: () => void;
}) {
  const { t } = useTranslation('trips');
  const { share } = useDevice();
  const [isConfirmingRevocation, setIsConfirmingRevocation] = useState(false);
  const path = { tripId: trip.id };
  const creation = useTripUpdate(api => api.post('/trips/{tripId}/share', { path }));
  const revocation = useTripUpdate(api => api.delete('/trips/{tripId}/share', { path }));

  function sendLink({ shareUrl }: TripDetail) {
    const { title, startDate, endDate } = trip;
    if (shareUrl) {
      const message = t('share.message', { title, dates: formatDateRange(startDate, endDate) });
      share.shareLink({ title, message, url: shareUrl }).catch(showErrorToast);
    }
  }

  function confirmRevocation() {
    onClose();
    setIsConfirmingRevocation(true);
  }

  function finishRevocation() {
    setIsConfirmingRevocation(false);
    showToast(t('share.revoked'));
  }

  return (
    <>
      <Sheet isOpen={isOpen} title={t('share.title')} onClose={onClose}>
        <Column gap="md">
          <View>
            <ListRow
              leading={<IconTile icon={Eye} />}
              title={t('share.visible.title')}
              subtitle={t('share.visible.message')}
            />
            <ListRow
              leading={<IconTile icon={Lock} tone="success" />}
              title={t('share.hidden.title')}
              subtitle={t('share.hidden.message')}
            />
          </View>
          {trip.shareUrl !== null && <ShareUrl url={trip.shareUrl} />}
          <Button
            icon={Share}
            label={t('share.send')}
            isLoading={creation.isPending}
            onPress={() =>
              trip.shareUrl ? sendLink(trip) : creation.mutate(undefined, { onSuccess: sendLink })
            }
          />
          {trip.shareUrl !== null && (
            <TextButton color="danger" label={t('share.revoke')} onPress={confirmRevocation} />
          )}
        </Column>
      </Sheet>
      <ConfirmDialog
        isOpen={isConfirmingRevocation}
        title={t('share.revokeConfirm.title')}
        message={t('share.revokeConfirm.message')}
        cancelLabel={t('cancel')}
        confirm={{
          label: t('share.revoke'),
          variant: 'danger',
          isLoading: revocation.isPending,
          onPress: () => revocation.mutate(undefined, { onSuccess: finishRevocation }),
        }}
        onClose={() => setIsConfirmingRevocation(false)}
      />
    </>
  );
}

function ShareUrl({ url }: { url: string }) {
  const { t } = useTranslation('trips');
  const { clipboard } = useDevice();
  const styles = useStyles();

  function copyUrl() {
    clipboard.copyText(url);
    showToast(t('share.copied'));
  }

  return (
    <Row justify="space-between" style={styles.url}>
      <Text color="secondary" numberOfLines={1}>
        {url}
      </Text>
      <IconButton icon={Copy} color="accent" label={t('share.copy')} onPress={copyUrl} />
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  url: {
    paddingLeft: spacing.md,
    borderRadius: radius.inset,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
}));
