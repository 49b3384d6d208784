import Trash from 'lucide-react-native/icons/trash';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TravellerDetail } from '@/api/schema';
import { ErrorCard, Screen, ScreenBody, ScreenFooter, StackHeader } from '@/components/common';
import { FormError } from '@/components/form';
import { Button, Card, IconButton, Skeleton, SkeletonBlock } from '@/components/ui';
import { radius, size, spacing } from '@/theme';

import { TravellerFields } from '../components/TravellerFields';
import type { TravellerFormValues } from '../travellerForm';

interface TravellerFormScreenViewProps {
  form: UseFormReturn<TravellerFormValues>;
  /** Absent for a new traveller. */
  traveller?: TravellerDetail;
  onSave: () => void;
  onDelete: () => void;
  onBack: () => void;
}

export function TravellerFormScreenView({
  form,
  traveller,
  onSave,
  onDelete,
  onBack,
}: TravellerFormScreenViewProps) {
  const { t } = useTranslation('travellers');
  return (
    <Screen>
      <StackHeader
        title={t(traveller ? 'form.editTitle' : 'form.newTitle')}
        actions={traveller && <IconButton icon={Trash} label={t('remove.action')} onPress={onDelete} />}
        onBack={onBack}
      />
      <ScreenBody>
        <TravellerFields form={form} savedNationalityName={traveller?.nationalityName} />
      </ScreenBody>
      <ScreenFooter>
        <FormError control={form.control} />
        <Button label={t('form.save')} isLoading={form.formState.isSubmitting} onPress={onSave} />
      </ScreenFooter>
    </Screen>
  );
}

interface TravellerLoadingViewProps {
  error: Error | null;
  onRetry: () => void;
  onBack: () => void;
}

export function TravellerLoadingView({ error, onRetry, onBack }: TravellerLoadingViewProps) {
  const { t } = useTranslation('travellers');
  return (
    <Screen>
      <StackHeader title={t('form.editTitle')} onBack={onBack} />
      <ScreenBody>
        {error ? (
          <ErrorCard error={error} onRetry={onRetry} />
        ) : (
          <Skeleton>
            <Card>
              <SkeletonBlock width="40%" height={spacing.xl} />
              {[0, 1, 2, 3].map(index => (
                <SkeletonBlock key={index} height={size.row} borderRadius={radius.inset} />
              ))}
            </Card>
          </Skeleton>
        )}
      </ScreenBody>
    </Screen>
  );
}
