import { Text } from './Text';

export function FieldError({ message }: { message?: string }) {
  if (!message) {
    return null;
  }
  return (
    <Text variant="caption" weight="medium" color="danger" role="alert" aria-live="polite">
      {message}
    </Text>
  );
}
