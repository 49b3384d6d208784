import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { applyServerErrors, FormError, FormTextField } from '@/components/form';
import { Popup, PopupBody } from '@/components/modals';
import { Column, Text } from '@/components/ui';

const MAX_NAME_LENGTH = 80;

interface NamePopupProps {
  isOpen: boolean;
  initialName: string;
  onSave: (displayName: string) => Promise<unknown>;
  onClose: () => void;
}

function NameForm({ initialName, onSave, onClose }: NamePopupProps) {
  const { t } = useTranslation('profile');
  const form = useForm({ defaultValues: { displayName: initialName } });
  const submitForm = form.handleSubmit(({ displayName }) =>
    onSave(displayName).then(onClose, error => applyServerErrors(form, error)),
  );
  return (
    <PopupBody
      action={{ label: t('name.save'), isLoading: form.formState.isSubmitting, onPress: submitForm }}
    >
      <Column gap="sm">
        <Text color="secondary">{t('name.hint')}</Text>
        <FormTextField
          control={form.control}
          name="displayName"
          label={t('name.label')}
          rules={{ required: t('name.required') }}
          maxLength={MAX_NAME_LENGTH}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
        <FormError control={form.control} />
      </Column>
    </PopupBody>
  );
}

export function NamePopup(props: NamePopupProps) {
  const { t } = useTranslation('profile');
  return (
    <Popup isOpen={props.isOpen} title={t('name.title')} onClose={props.onClose}>
      <NameForm {...props} />
    </Popup>
  );
}
