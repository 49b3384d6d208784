import { useMutation, useQuery } from '@tanstack/react-query';
import axios from 'axios';
import FlaskConical from 'lucide-react-native/icons/flask-conical';

import { useApi } from '@/api/ApiContext';
import type { AccountSession } from '@/api/schema';
import { Notice, showErrorToast } from '@/components/common';
import { Button } from '@/components/ui';
import type { SignInAccessoryProps } from '@/features/auth';

const MAILBOX_POLL_INTERVAL_MS = 2_000;

function LatestMail({ email }: { email: string }) {
  const { baseURL } = useApi();
  const { data: response } = useQuery({
    queryKey: ['devMailbox', email],
    queryFn: () => axios.get<{ subject: string }[]>('/dev/mailbox', { baseURL, params: { email } }),
    refetchInterval: MAILBOX_POLL_INTERVAL_MS,
    gcTime: 0,
  });
  return <Notice icon={FlaskConical} message={`Test mailbox: ${response?.data[0]?.subject ?? 'empty'}`} />;
}

function SampleAccountButton({ onSession }: SignInAccessoryProps) {
  const { baseURL } = useApi();
  const { mutate, isPending } = useMutation({
    mutationFn: () => axios.post<AccountSession>('/dev/sessions', { email: 'maya@example.com' }, { baseURL }),
    onSuccess: response => onSession?.(response.data),
    onError: showErrorToast,
  });
  return (
    <Button
      label="Test login: Maya Okafor"
      icon={FlaskConical}
      variant="secondary"
      isLoading={isPending}
      onPress={mutate}
    />
  );
}

export function TestLogins(props: SignInAccessoryProps) {
  return props.codeRecipient ? (
    <LatestMail email={props.codeRecipient} />
  ) : (
    <SampleAccountButton {...props} />
  );
}
