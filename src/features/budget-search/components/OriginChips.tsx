import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Location } from '@/api/schema';
import { Chip, Row } from '@/components/ui';
import { LocationPopup } from '@/features/search';
import { spacing } from '@/theme';

import { MAX_ORIGIN_COUNT } from '../meetUp';

interface OriginChipsProps {
  origins: Location[];
  onChange: (origins: Location[]) => void;
}

export function OriginChips({ origins, onChange }: OriginChipsProps) {
  const { t } = useTranslation('fares');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isMeetUp = origins.length > 1;

  function addOrigin(origin: Location) {
    setIsPickerOpen(false);
    onChange([...origins, origin]);
  }

  return (
    <>
      <Row wrap gap="sm" style={styles.chips}>
        {isMeetUp &&
          origins.map((origin, index) => (
            <Chip
              key={index}
              role="button"
              isSelected
              label={origin.city}
              accessibilityLabel={t('meetUp.removeOrigin', { city: origin.city })}
              trailingIcon={X}
              onPress={() => onChange(origins.filter((_, otherIndex) => otherIndex !== index))}
            />
          ))}
        {origins.length < MAX_ORIGIN_COUNT && (
          <Chip
            role="button"
            icon={isMeetUp ? Plus : UsersRound}
            label={t(isMeetUp ? 'meetUp.addOrigin' : 'meetUp.start')}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </Row>
      <LocationPopup
        isOpen={isPickerOpen}
        title={t('meetUp.originPicker')}
        onSelect={addOrigin}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ chips: { paddingVertical: spacing.xs } });
