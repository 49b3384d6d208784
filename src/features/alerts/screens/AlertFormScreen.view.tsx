import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { ErrorNotice, Notice, Screen, ScreenBody, ScreenFooter, StackHeader } from '@/components/common';
import { Button, Column } from '@/components/ui';

import type { AlertForm, AlertFormErrors } from '../form/alertForm';
import { NotificationFieldsCard } from '../form/NotificationFieldsCard';
import { TripFieldsCard } from '../form/TripFieldsCard';

interface AlertFormScreenViewProps {
  form: AlertForm;
  errors: AlertFormErrors;
  /** Why the last submission failed, when that concerns no single field. */
  errorMessage?: string;
  notice?: string;
  currency: string;
  isEditing: boolean;
  isSaving: boolean;
  onChange: (form: AlertForm) => void;
  onSubmit: () => void;
  onBack: () => void;
}

export function AlertFormScreenView(props: AlertFormScreenViewProps) {
  const { errorMessage, notice, isEditing } = props;
  const { t } = useTranslation('alerts');
  return (
    <Screen>
      <StackHeader title={t(isEditing ? 'detail.edit' : 'newAlert')} onBack={props.onBack} />
      <ScreenBody>
        <TripFieldsCard {...props} />
        {notice !== undefined && <Notice icon={Info} message={notice} />}
        <NotificationFieldsCard {...props} />
      </ScreenBody>
      <ScreenFooter>
        <Column gap="md">
          {errorMessage !== undefined && <ErrorNotice message={errorMessage} />}
          <Button
            label={t(isEditing ? 'form.save' : 'form.create')}
            isLoading={props.isSaving}
            onPress={props.onSubmit}
          />
        </Column>
      </ScreenFooter>
    </Screen>
  );
}
