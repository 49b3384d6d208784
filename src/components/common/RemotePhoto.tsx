import ImageIcon from 'lucide-react-native/icons/image';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { usePhotoSource } from '@/api/usePhotoSource';
import { Icon } from '@/components/ui';
import { createStyles, size } from '@/theme';

/** A decorative photo that covers the size in `style`. An icon shows until it loads, or if it cannot. */
export function RemotePhoto({ url, style }: { url?: string; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const source = usePhotoSource(url);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Icon icon={ImageIcon} size={size.iconLarge} color="caption" strokeWidth={1.5} />
      {/* The key keeps a recycled list row from showing its previous photo while the next one loads. */}
      {source && <Image key={url} source={source} resizeMode="cover" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
}));
