import Search from 'lucide-react-native/icons/search';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormDateField, FormTextField } from '@/components/form';
import { Button, Card, Chip, ChipRow, SegmentedControl } from '@/components/ui';
import { useClockValue } from '@/hooks/useClockValue';
import { addToDate, getToday } from '@/i18n/dates';
import { spacing } from '@/theme';

import { RouteFields } from './RouteFields';
import type { SearchFormValues } from './searchForm';

const MAX_PAST_DAY_COUNT = 6;
const MAX_FUTURE_DAY_COUNT = 365;
const MAX_FLIGHT_NUMBER_LENGTH = 20;
const NEARBY_DAYS = [
  ['yesterday', -1],
  ['today', 0],
  ['tomorrow', 1],
] as const;

interface FlightSearchCardProps {
  form: UseFormReturn<SearchFormValues>;
  isSearching: boolean;
  onSearch: () => void;
}

export function FlightSearchCard({ form, isSearching, onSearch }: FlightSearchCardProps) {
  const { t } = useTranslation('flightStatus');
  const { control, setValue } = form;
  const [mode, date] = useWatch({ control, name: ['mode', 'date'] });
  const today = useClockValue(getToday);
  return (
    <Card>
      <SegmentedControl
        options={[
          { value: 'number', label: t('search.modes.number') },
          { value: 'route', label: t('search.modes.route') },
        ]}
        value={mode}
        onChange={value => form.reset({ ...form.getValues(), mode: value })}
      />
      {mode === 'route' ? (
        <RouteFields control={control} />
      ) : (
        <FormTextField
          control={control}
          name="flightNumber"
          label={t('search.flightNumber.label')}
          placeholder={t('search.flightNumber.placeholder')}
          rules={{ required: t('search.flightNumber.required') }}
          maxLength={MAX_FLIGHT_NUMBER_LENGTH}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="search"
          onSubmitEditing={onSearch}
        />
      )}
      <FormDateField
        control={control}
        name="date"
        label={t('search.date')}
        minDate={addToDate(today, -MAX_PAST_DAY_COUNT)}
        maxDate={addToDate(today, MAX_FUTURE_DAY_COUNT)}
      />
      <View style={styles.days}>
        <ChipRow>
          {NEARBY_DAYS.map(([name, offset]) => (
            <Chip
              key={name}
              role="checkbox"
              label={t(`search.days.${name}`)}
              isSelected={date === addToDate(today, offset)}
              onPress={() => setValue('date', addToDate(today, offset), { shouldValidate: true })}
            />
          ))}
        </ChipRow>
      </View>
      <Button icon={Search} label={t('search.submit')} isLoading={isSearching} onPress={onSearch} />
    </Card>
  );
}

// Cancels the chip row's own padding.
const styles = StyleSheet.create({ days: { marginHorizontal: -spacing.lg, marginVertical: -spacing.md } });
