import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';

import { Row, TextButton } from '@/components/ui';
import { spacing } from '@/theme';

/** The drop-down buttons above the steps of a search card. */
export function SearchOptions({ options }: { options: { label: string; onPress: () => void }[] }) {
  return (
    <Row wrap style={styles.row}>
      {options.map((option, index) => (
        <TextButton key={index} color="secondary" trailingIcon={ChevronDown} {...option} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { columnGap: spacing.lg } });
