import { Column, Text } from '@/components/ui';

export function FormHeading({ title, hint }: { title: string; hint: string }) {
  return (
    <Column gap="xxs">
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text variant="caption" color="caption">
        {hint}
      </Text>
    </Column>
  );
}
