import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';

import { avatarColors, radius, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

function selectColor(name: string): string {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarColors[checksum % avatarColors.length];
}

/** Decorative: the initial of `name` on a colour derived from it, or a silhouette when `name` is empty. */
export function Avatar({ name, size = 32 }: { name: string; size?: number }) {
  const { colors } = useTheme();
  const [initial] = Array.from(name.trim().toUpperCase());
  const backgroundColor = initial ? selectColor(name) : colors.accentTint;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {initial ? (
        <Text
          weight="bold"
          color="onFill"
          maxFontSizeMultiplier={1}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {initial}
        </Text>
      ) : (
        <Icon icon={UserRound} size={size * 0.55} color="accent" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
