import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { Notice } from './Notice';

/** A failed action. It limits font scaling, because it often shares a fixed footer with the keyboard. */
export function ErrorNotice({ message }: { message: string }) {
  return (
    <View accessible role="alert" aria-live="polite">
      <Notice icon={CircleAlert} tone="danger" message={message} isCompact />
    </View>
  );
}
