import History from 'lucide-react-native/icons/history';
import Mail from 'lucide-react-native/icons/mail';
import MailSearch from 'lucide-react-native/icons/mail-search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { GmailStatus } from '@/api/schema';
import { FactRows, StateCard } from '@/components/common';
import {
  Badge,
  Card,
  Column,
  Divider,
  IconTile,
  ListRow,
  ProgressBar,
  Row,
  RowCard,
  Text,
} from '@/components/ui';
import { formatInstant } from '@/i18n/dates';
import { formatEmailAddress } from '@/i18n/text';
import type { Tone } from '@/theme';

const FACTS = [
  { name: 'travel', icon: MailSearch },
  { name: 'history', icon: History },
  { name: 'control', icon: ShieldCheck },
] as const;

const STATE_TONES: Record<GmailStatus['state'], Tone> = {
  importing: 'accent',
  connected: 'success',
  delayed: 'warning',
  needsReconnect: 'warning',
};

export function GmailIntro() {
  const { t } = useTranslation('mail');
  return (
    <>
      <StateCard icon={Mail} title={t('gmail.heading')} message={t('gmail.message')} />
      <RowCard>
        {FACTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} />}
            title={t(`gmail.facts.${name}.title`)}
            subtitle={t(`gmail.facts.${name}.message`)}
          />
        ))}
      </RowCard>
    </>
  );
}

function ImportProgress({ readCount, foundCount }: GmailStatus) {
  const { t } = useTranslation('mail');
  return (
    <Column gap="sm">
      <Text color="secondary" isTabular>
        {foundCount > 0 ? t('gmail.progress', { readCount, foundCount }) : t('gmail.searching')}
      </Text>
      <ProgressBar
        label={t('notices.importing')}
        fraction={readCount / Math.max(foundCount, 1)}
        style={styles.progress}
      />
    </Column>
  );
}

export function GmailStatusCard({ gmail }: { gmail: GmailStatus }) {
  const { t } = useTranslation('mail');
  const { state } = gmail;
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={Mail} tone={STATE_TONES[state]} />
        <Column fill gap="xs">
          <Text variant="title" isCompact>
            {formatEmailAddress(gmail.email)}
          </Text>
          <Badge label={t(`gmail.states.${state}`)} tone={STATE_TONES[state]} />
        </Column>
      </Row>
      {state === 'importing' && <ImportProgress {...gmail} />}
      {(state === 'delayed' || state === 'needsReconnect') && (
        <Text color="secondary">{t(`gmail.${state}`)}</Text>
      )}
      <Divider />
      <FactRows
        facts={[
          [t('gmail.bookingCount'), String(gmail.bookingCount)],
          [t('gmail.syncedAt'), gmail.syncedAt && formatInstant(gmail.syncedAt)],
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { height: 6 },
});
