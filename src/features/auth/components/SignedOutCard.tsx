import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';

import { StateCard } from '@/components/common';

interface SignedOutCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
  onSignIn: () => void;
}

/** Takes the place of content that needs an account. */
export function SignedOutCard({ onSignIn, ...cardProps }: SignedOutCardProps) {
  const { t } = useTranslation();
  return <StateCard {...cardProps} action={{ label: t('signIn'), onPress: onSignIn }} />;
}
