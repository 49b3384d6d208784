import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Touchable } from '@/components/ui';
import { createStyles, radius, spacing } from '@/theme';

const BUTTON_SIZE = 32;
const HIT_SLOP = 6;

export function ZoomButtons({
  bottomInset,
  onZoom,
}: {
  bottomInset: number;
  onZoom: (factor: number) => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="md" style={[styles.buttons, { bottom: bottomInset + spacing.sm }]}>
      <Touchable
        label={t('map.zoomOut')}
        hitSlop={HIT_SLOP}
        onPress={() => onZoom(0.5)}
        style={styles.button}
      >
        <Icon icon={Minus} size={16} color="secondary" />
      </Touchable>
      <Touchable label={t('map.zoomIn')} hitSlop={HIT_SLOP} onPress={() => onZoom(2)} style={styles.button}>
        <Icon icon={Plus} size={16} color="secondary" />
      </Touchable>
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  buttons: { position: 'absolute', right: spacing.xs, padding: HIT_SLOP },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
