import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { getErrorMessage } from '@/api/errors';
import { Icon, Row, Text } from '@/components/ui';
import { createStyles, floatingShadow, radius, spacing } from '@/theme';

const TOAST_DURATION_MS = 2_500;

type ToastTone = 'success' | 'danger';

export function showToast(message: string, tone: ToastTone = 'success'): void {
  Toast.show({ type: tone, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'danger');
}

function ToastCard({ message, tone }: { message?: string; tone: ToastTone }) {
  const styles = useStyles();
  if (!message) {
    return null;
  }
  return (
    <Row gap="sm" style={styles.toast}>
      <Icon icon={tone === 'success' ? CircleCheck : CircleAlert} color={tone} />
      <Text weight="semibold">{message}</Text>
    </Row>
  );
}

const TOAST_RENDERERS: ToastConfig = {
  success: ({ text1 }) => <ToastCard message={text1} tone="success" />,
  danger: ({ text1 }) => <ToastCard message={text1} tone="danger" />,
};

export function ToastHost() {
  const topOffset = useSafeAreaInsets().top + spacing.sm;
  return <Toast config={TOAST_RENDERERS} topOffset={topOffset} visibilityTime={TOAST_DURATION_MS} />;
}

const useStyles = createStyles(colors => ({
  toast: {
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.toast,
    backgroundColor: colors.raised,
    boxShadow: floatingShadow,
  },
}));
