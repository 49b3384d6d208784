import { Switch } from 'react-native';

import { useTheme } from '@/theme';

import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, subtitle, value, disabled, onChange }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
          trackColor={{ false: colors.strongBorder, true: colors.accentFill }}
          thumbColor={colors.onFill}
          ios_backgroundColor={colors.strongBorder}
        />
      }
    />
  );
}
