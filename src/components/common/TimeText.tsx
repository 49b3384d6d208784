import { Text, type TextProps } from '@/components/ui';
import { formatTime } from '@/i18n/dates';

/** A wall-clock time. With a 12-hour clock, AM or PM is set smaller, so that the time stays narrow. */
export function TimeText({ isoDateTime, ...textProps }: TextProps & { isoDateTime: string }) {
  const [prefix, digits, suffix] = formatTime(isoDateTime).split(/(\d+\D\d+)/);
  const periodVariant = textProps.variant === 'hero' ? 'title' : 'tab';
  const periodProps: TextProps = {
    variant: periodVariant,
    weight: 'semibold',
    color: textProps.color,
    isCompact: textProps.isCompact,
  };
  if (digits === undefined) {
    return <Text {...textProps}>{prefix}</Text>;
  }
  return (
    <Text isTabular {...textProps}>
      {prefix !== '' && <Text {...periodProps}>{prefix}</Text>}
      {digits}
      {suffix !== '' && <Text {...periodProps}>{suffix}</Text>}
    </Text>
  );
}
