import { useUserTopic } from '@/api/useTopic';

import { useInvalidateMail, useMailImport } from '../api';

/** Keeps the mail queries of every screen current. */
export function MailSync() {
  const invalidateMail = useInvalidateMail();
  useMailImport({ pollsProgress: true });
  useUserTopic({
    onEvent: event => event.type === 'mailChanged' && invalidateMail(),
    onResync: invalidateMail,
  });
  return null;
}
