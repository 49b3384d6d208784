import Lock from 'lucide-react-native/icons/lock';

import { Icon, Row, Text } from '@/components/ui';
import { size } from '@/theme';

export function PrivacyNote({ message }: { message: string }) {
  return (
    <Row gap="sm">
      <Icon icon={Lock} size={size.iconSmall} color="caption" />
      <Text variant="caption" color="caption">
        {message}
      </Text>
    </Row>
  );
}
