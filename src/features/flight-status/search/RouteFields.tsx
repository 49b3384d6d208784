import { useQuery } from '@tanstack/react-query';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/api/ApiContext';
import type { Location } from '@/api/schema';
import { PickerField } from '@/components/form';
import { OptionSearchPopup } from '@/components/modals';
import { LocationPopup } from '@/features/search';

import type { SearchFormValues } from './searchForm';

interface FieldProps {
  control: Control<SearchFormValues>;
}

function AirlineField({ control }: FieldProps) {
  const { t } = useTranslation('flightStatus');
  const api = useApi();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({
    control,
    name: 'airline',
    rules: { required: t('search.airline.required') },
  });
  const airlines = useQuery({
    queryKey: ['airlines'],
    queryFn: ({ signal }) => api.get('/airlines', { signal }),
    staleTime: Infinity,
  });

  function selectAirline(code: string) {
    setIsOpen(false);
    field.onChange(code);
  }

  return (
    <>
      <PickerField
        label={t('search.airline.label')}
        value={airlines.data?.find(airline => airline.code === field.value)?.name}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <OptionSearchPopup
        isOpen={isOpen}
        title={t('search.airline.label')}
        options={airlines.data?.map(({ code, name }) => ({ value: code, label: name, detail: code }))}
        error={airlines.error}
        value={field.value}
        onRetry={airlines.refetch}
        onSelect={selectAirline}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

function EndpointField({ control, name }: FieldProps & { name: 'origin' | 'destination' }) {
  const { t } = useTranslation('flightStatus');
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required: t('search.locationRequired') },
  });

  function selectLocation(location: Location) {
    setIsOpen(false);
    field.onChange(location);
  }

  return (
    <>
      <PickerField
        label={t(`search.${name}`)}
        icon={name === 'origin' ? PlaneTakeoff : PlaneLanding}
        value={field.value ? `${field.value.city} (${field.value.code})` : undefined}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <LocationPopup
        isOpen={isOpen}
        title={t(`search.${name}`)}
        onSelect={selectLocation}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function RouteFields({ control }: FieldProps) {
  return (
    <>
      <AirlineField control={control} />
      <EndpointField control={control} name="origin" />
      <EndpointField control={control} name="destination" />
    </>
  );
}
