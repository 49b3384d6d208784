import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '@/components/modals';
import { IconTile, LinkRow, Text } from '@/components/ui';
import { AddFromMailRows } from '@/features/mail-import';

import { SEGMENT_KINDS, type SegmentKind } from '../segments';
import { KIND_STYLES } from './kindStyles';

interface AddBookingSheetProps {
  isOpen: boolean;
  onEnterManually: (kind: SegmentKind) => void;
  onClose: () => void;
}

export function AddBookingSheet({ isOpen, onEnterManually, onClose }: AddBookingSheetProps) {
  const { t } = useTranslation('trips');
  return (
    <Sheet isOpen={isOpen} title={t('addBooking')} onClose={onClose}>
      <AddFromMailRows onLeave={onClose} />
      <View>
        <Text variant="caption" weight="semibold" color="caption" role="heading">
          {t('addMenu.manual')}
        </Text>
        {SEGMENT_KINDS.map(kind => (
          <LinkRow
            key={kind}
            leading={<IconTile {...KIND_STYLES[kind]} />}
            title={t(`kinds.${kind}`)}
            subtitle={t(`addMenu.${kind}`)}
            onPress={() => onEnterManually(kind)}
          />
        ))}
      </View>
    </Sheet>
  );
}
