import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { applyServerErrors, FormError, FormTextField } from '@/components/form';
import { Popup, PopupBody } from '@/components/modals';
import { Column, Text } from '@/components/ui';

const MAX_LABEL_LENGTH = 40;

interface FollowPopupProps {
  isOpen: boolean;
  flightNumber: string;
  /** Undefined for a flight that is not followed yet. */
  currentLabel?: string;
  onSave: (label: string) => Promise<unknown>;
  onClose: () => void;
}

function LabelForm({ currentLabel, onSave, onClose }: FollowPopupProps) {
  const { t } = useTranslation('flightStatus');
  const form = useForm({ defaultValues: { label: currentLabel ?? '' } });
  const submitForm = form.handleSubmit(({ label }) =>
    onSave(label).then(onClose, error => applyServerErrors(form, error)),
  );
  const actionLabel = t(currentLabel === undefined ? 'follow.confirm' : 'follow.save');
  return (
    <PopupBody action={{ label: actionLabel, isLoading: form.formState.isSubmitting, onPress: submitForm }}>
      <Column gap="sm">
        <Text color="secondary">{t('follow.hint')}</Text>
        <FormTextField
          control={form.control}
          name="label"
          label={t('follow.label')}
          placeholder={t('follow.placeholder')}
          maxLength={MAX_LABEL_LENGTH}
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
        <FormError control={form.control} />
      </Column>
    </PopupBody>
  );
}

export function FollowPopup(props: FollowPopupProps) {
  const { t } = useTranslation('flightStatus');
  const { isOpen, flightNumber, currentLabel, onClose } = props;
  const title = currentLabel === undefined ? t('follow.title', { flightNumber }) : t('follow.editLabel');
  return (
    <Popup isOpen={isOpen} title={title} onClose={onClose}>
      <LabelForm {...props} />
    </Popup>
  );
}
