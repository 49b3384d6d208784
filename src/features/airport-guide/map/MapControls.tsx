import Scan from 'lucide-react-native/icons/scan';
import { useTranslation } from 'react-i18next';
import { Linking, ScrollView, View } from 'react-native';

import type { Floor } from '@/api/schema';
import { Icon, Text, Touchable } from '@/components/ui';
import { createStyles, radius, size, spacing } from '@/theme';

const COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';
const BUTTON_SIZE = 32;
const HIT_SLOP = (size.touchTarget - BUTTON_SIZE) / 2;

interface FloorSwitchProps {
  floors: Floor[];
  level: number;
  maxHeight: number;
  onSelect: (level: number) => void;
}

export function FloorSwitch({ floors, level, maxHeight, onSelect }: FloorSwitchProps) {
  const { t } = useTranslation('airportGuide');
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('map.floors')} style={[styles.floorSwitch, { maxHeight }]}>
      <View style={styles.floorTrack} />
      <ScrollView showsVerticalScrollIndicator={false} alwaysBounceVertical={false}>
        {[...floors].reverse().map(floor => (
          <Touchable
            key={floor.level}
            role="radio"
            label={t('level', { name: floor.name })}
            aria-checked={floor.level === level}
            onPress={() => onSelect(floor.level)}
            style={styles.floorButton}
          >
            <View style={[styles.floor, floor.level === level && styles.selectedFloor]}>
              <Text
                variant="caption"
                weight="bold"
                color={floor.level === level ? 'onFill' : 'secondary'}
                isCompact
                numberOfLines={1}
              >
                {floor.name}
              </Text>
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

/** Sits to the left of the zoom buttons. */
export function RecenterButton({ bottomInset, onPress }: { bottomInset: number; onPress: () => void }) {
  const { t } = useTranslation('airportGuide');
  const styles = useStyles();
  return (
    <Touchable
      label={t('map.recenter')}
      hitSlop={HIT_SLOP}
      onPress={() => onPress()}
      style={[styles.recenter, { bottom: bottomInset + spacing.sm + HIT_SLOP }]}
    >
      <Icon icon={Scan} size={16} color="secondary" />
    </Touchable>
  );
}

export function DataCredit({ isSample }: { isSample: boolean }) {
  const { t } = useTranslation('airportGuide');
  const styles = useStyles();
  const label = t(isSample ? 'map.sampleCredit' : 'map.credit');
  const text = (
    <Text variant="tab" color="secondary" isCompact>
      {label}
    </Text>
  );
  return isSample ? (
    <View style={styles.credit}>{text}</View>
  ) : (
    <Touchable
      role="link"
      label={label}
      hitSlop={spacing.md}
      onPress={() => Linking.openURL(COPYRIGHT_URL)}
      style={styles.credit}
    >
      {text}
    </Touchable>
  );
}

const useStyles = createStyles(colors => {
  const surface = {
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  };
  const centered = { alignItems: 'center', justifyContent: 'center' } as const;
  return {
    floorSwitch: { position: 'absolute', left: spacing.xs, top: spacing.sm },
    floorTrack: { position: 'absolute', top: 0, bottom: 0, left: spacing.xs, right: spacing.xs, ...surface },
    floorButton: { width: size.touchTarget, height: size.touchTarget, ...centered },
    floor: { width: 28, height: size.chip, borderRadius: radius.pill, ...centered },
    selectedFloor: { backgroundColor: colors.accentFill },
    recenter: {
      position: 'absolute',
      right: spacing.xs + HIT_SLOP + 2 * size.touchTarget,
      width: BUTTON_SIZE,
      height: BUTTON_SIZE,
      ...centered,
      ...surface,
    },
    credit: {
      alignSelf: 'flex-start',
      paddingHorizontal: 6,
      paddingVertical: spacing.xxs,
      borderRadius: radius.badge,
      backgroundColor: colors.card,
    },
  };
});
