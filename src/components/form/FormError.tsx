import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Notice } from '@/components/common';

/** The error of the last submission, when it concerns no single field. */
export function FormError<Values extends FieldValues>({ control }: { control?: Control<Values> }) {
  const message = useFormState({ control }).errors.root?.server?.message;
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" aria-live="polite">
      <Notice icon={CircleAlert} tone="danger" message={message} />
    </View>
  );
}
