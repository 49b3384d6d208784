import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { ErrorCard } from '@/components/common';
import { ListRow, Skeleton, SkeletonBlock, Text, TextField } from '@/components/ui';
import { spacing } from '@/theme';

import { filterOptions, type SearchableOption } from './optionSearch';
import { Popup, type PopupProps } from './Popup';

interface OptionSearchPopupProps extends PopupProps {
  /** Undefined until the options have loaded. */
  options?: SearchableOption[];
  error: Error | null;
  value: string;
  onRetry: () => void;
  onSelect: (value: string) => void;
}

function EmptyList({ options, error, onRetry }: OptionSearchPopupProps) {
  const { t } = useTranslation();
  if (options) {
    return (
      <Text color="caption" align="center" style={styles.empty}>
        {t('form.noMatch')}
      </Text>
    );
  }
  if (error) {
    return <ErrorCard error={error} onRetry={onRetry} />;
  }
  return (
    <Skeleton style={styles.empty}>
      {(['60%', '45%', '70%'] as const).map(width => (
        <SkeletonBlock key={width} width={width} height={spacing.lg} />
      ))}
    </Skeleton>
  );
}

function OptionSearch(props: OptionSearchPopupProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [initialValue] = useState(props.value);
  return (
    <>
      <View style={styles.content}>
        <TextField
          label={t('form.search')}
          icon={Search}
          value={text}
          onChangeText={setText}
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="search"
        />
      </View>
      <FlatList
        data={filterOptions(props.options ?? [], text, initialValue)}
        keyExtractor={option => option.value}
        renderItem={({ item: option }) => (
          <ListRow
            title={option.label}
            value={option.detail}
            selection={{ kind: 'radio', isSelected: option.value === props.value }}
            onPress={() => props.onSelect(option.value)}
          />
        )}
        ListEmptyComponent={<EmptyList {...props} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </>
  );
}

/** Chooses one of many options, filtered by typing. */
export function OptionSearchPopup(props: OptionSearchPopupProps) {
  return (
    <Popup isOpen={props.isOpen} title={props.title} onClose={props.onClose} style={styles.popup}>
      <OptionSearch {...props} />
    </Popup>
  );
}

const styles = StyleSheet.create({
  popup: { height: 520 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  empty: { gap: spacing.xxl, paddingVertical: spacing.xl },
});
