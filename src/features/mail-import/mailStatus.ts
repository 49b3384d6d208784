import type { LucideIcon } from 'lucide-react-native';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailQuestionMark from 'lucide-react-native/icons/mail-question-mark';
import MailSearch from 'lucide-react-native/icons/mail-search';
import MailX from 'lucide-react-native/icons/mail-x';

import type { MailSummary } from '@/api/schema';
import type { Tone } from '@/theme';

type MailStatus = Exclude<MailSummary['parseState'], 'parsed'> | NonNullable<MailSummary['outcome']>;

export const STATUS_STYLES: Record<MailStatus, { icon: LucideIcon; tone: Tone }> = {
  received: { icon: MailSearch, tone: 'accent' },
  unrecognized: { icon: MailQuestionMark, tone: 'warning' },
  created: { icon: MailCheck, tone: 'success' },
  updated: { icon: MailCheck, tone: 'accent' },
  cancelled: { icon: MailX, tone: 'danger' },
  unchanged: { icon: MailCheck, tone: 'neutral' },
  deleted: { icon: MailX, tone: 'neutral' },
  unmatched: { icon: MailX, tone: 'neutral' },
};

export function getMailStatus({ parseState, outcome }: MailSummary): MailStatus {
  return parseState === 'parsed' ? (outcome ?? 'unchanged') : parseState;
}
