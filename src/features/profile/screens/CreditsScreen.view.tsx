import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenBody, StackHeader } from '@/components/common';
import { Popup, PopupBody } from '@/components/modals';
import { LinkRow, ListRow, RowGroup, Text } from '@/components/ui';
import { joinDetails } from '@/i18n/text';

interface Credit {
  name: string;
  details: string[];
  licenseText?: string;
}

interface CreditsScreenViewProps {
  sections: { title: string; credits: Credit[] }[];
  libraries: Credit[];
  onBack: () => void;
}

export function CreditsScreenView({ sections, libraries, onBack }: CreditsScreenViewProps) {
  const { t } = useTranslation('profile');
  return (
    <Screen>
      <StackHeader title={t('credits.title')} onBack={onBack} />
      <ScreenBody>
        {[...sections, { title: t('credits.libraries'), credits: libraries }].map(({ title, credits }) => (
          <RowGroup key={title} title={title}>
            {credits.map((credit, index) => (
              <CreditRow key={index} {...credit} />
            ))}
          </RowGroup>
        ))}
      </ScreenBody>
    </Screen>
  );
}

function CreditRow({ name, details, licenseText }: Credit) {
  const [isOpen, setIsOpen] = useState(false);
  if (!licenseText) {
    return <ListRow title={name} subtitle={joinDetails(...details)} />;
  }
  return (
    <>
      <LinkRow title={name} subtitle={joinDetails(...details)} onPress={() => setIsOpen(true)} />
      <Popup isOpen={isOpen} title={name} onClose={() => setIsOpen(false)}>
        <PopupBody>
          <Text variant="caption" color="secondary" selectable>
            {licenseText}
          </Text>
        </PopupBody>
      </Popup>
    </>
  );
}
