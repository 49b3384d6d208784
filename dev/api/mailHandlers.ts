import type { Attachment, Forwarding, GmailStatus, MailDetail } from '@/api/schema';

import { FORWARDING, GMAIL } from '../fixtures/mail';
import { requireFound, type Handlers } from './handlers';

interface MailState {
  forwarding: Forwarding;
  gmail: GmailStatus | null;
  isGmailAvailable: boolean;
  mails: MailDetail[];
  /** The tickets of every booking. */
  attachments: Attachment[];
}

export function createMailHandlers({
  forwarding = FORWARDING,
  gmail = null,
  isGmailAvailable = true,
  mails = [],
  attachments = [],
}: Partial<MailState> = {}): Handlers {
  return {
    'get /mail-import': () => ({
      forwarding,
      gmail,
      isGmailAvailable,
      pendingCount: mails.filter(mail => mail.parseState === 'received').length,
      unrecognizedCount: mails.filter(mail => mail.parseState === 'unrecognized').length,
    }),
    'post /forwarding-address': () => {
      forwarding = { ...forwarding, address: 'p3xv8nrc65bj@in.farewing.test' };
    },
    'delete /forwarding-address/confirmation': () => {
      forwarding = { ...forwarding, confirmation: null };
    },
    'post /sender-addresses/code': () => {},
    'post /sender-addresses': ({ body: { email } }) => {
      forwarding = { ...forwarding, senders: [...forwarding.senders, { id: email, email }] };
    },
    'delete /sender-addresses/{senderId}': ({ path }) => {
      forwarding = { ...forwarding, senders: forwarding.senders.filter(({ id }) => id !== path.senderId) };
    },
    'get /inbound-mails': () => mails,
    'get /inbound-mails/{mailId}': ({ path }) => {
      const mail = mails.find(({ id }) => id === path.mailId);
      return requireFound(mail, 'This e-mail has been deleted.');
    },
    'put /inbound-mails/{mailId}/booking': ({ path }) => {
      mails = mails.map(mail =>
        mail.id === path.mailId ? { ...mail, parseState: 'parsed', outcome: 'created' } : mail,
      );
    },
    'delete /inbound-mails/{mailId}': ({ path }) => {
      mails = mails.filter(({ id }) => id !== path.mailId);
    },
    'get /bookings/{bookingId}/attachments': () => attachments,
    'post /attachments/{attachmentId}/link': ({ path }) => ({
      url: `https://api.farewing.test/attachment-files/${path.attachmentId}`,
    }),
    'post /gmail/authorizations': () => ({ url: 'https://accounts.example.com/consent' }),
    'put /gmail/connection': () => {
      gmail = GMAIL;
    },
    'post /gmail/connection/sync': () => {},
    'delete /gmail/connection': () => {
      gmail = null;
    },
  };
}
