import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Row, Text } from '@/components/ui';
import { createStyles, size, spacing } from '@/theme';

function HeaderBar({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingTop: useSafeAreaInsets().top }]}>
      <Row style={styles.content}>{children}</Row>
    </View>
  );
}

interface TabHeaderProps {
  /** A string is rendered as the screen's heading. */
  title: ReactNode;
  actions?: ReactNode;
}

export function TabHeader({ title, actions }: TabHeaderProps) {
  const styles = useStyles();
  return (
    <HeaderBar>
      <Row fill gap="sm" justify="space-between" style={styles.tabContent}>
        {typeof title === 'string' ? (
          <Text variant="headline" role="heading" isCompact numberOfLines={1}>
            {title}
          </Text>
        ) : (
          title
        )}
        <Row style={styles.tabActions}>{actions}</Row>
      </Row>
    </HeaderBar>
  );
}

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  onBack: () => void;
  actions?: ReactNode;
}

export function StackHeader({ title, subtitle, onBack, actions }: StackHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [actionsWidth, setActionsWidth] = useState(size.touchTarget);
  return (
    <HeaderBar>
      {/* Mirrors the width of the actions to centre the title, and gives that space up to a long title. */}
      <View style={[styles.back, { flexBasis: actionsWidth }]}>
        <IconButton icon={ChevronLeft} label={t('back')} onPress={onBack} />
      </View>
      <View style={styles.titles}>
        <Text variant="header" role="heading" align="center" isCompact numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="caption" align="center" isCompact numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      <Row style={styles.actions} onLayout={event => setActionsWidth(event.nativeEvent.layout.width)}>
        {actions}
      </Row>
    </HeaderBar>
  );
}

const useStyles = createStyles(colors => ({
  bar: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.border },
  content: { minHeight: size.header, paddingHorizontal: spacing.xs },
  tabContent: { paddingHorizontal: spacing.md },
  tabActions: { flexShrink: 1 },
  back: { minWidth: size.touchTarget, flexShrink: 10_000 },
  titles: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
  actions: { minWidth: size.touchTarget },
}));
