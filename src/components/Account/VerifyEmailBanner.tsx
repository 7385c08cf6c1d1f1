import type { ReactNode } from 'react';

import { useSendVerificationCode } from '../../hooks/Account/useEmailForms';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useCurrentUser } from '../../hooks/Common/useSession';
import Banner from '../Common/Banner';

export default function VerifyEmailBanner(): ReactNode {
  const navigation = useAppNavigation();
  const { email, isEmailVerified } = useCurrentUser();
  const sendCode = useSendVerificationCode();
  if (!email || isEmailVerified) {
    return null;
  }

  function handleVerify(): void {
    sendCode.mutate(undefined, { onSuccess: () => navigation.navigate('VerifyEmail') });
  }

  return (
    <Banner
      isInset
      tone="warning"
      icon="email-alert-outline"
      title="Verify your email"
      message="Until then we won’t email you meetings or notifications."
      action={{ label: 'Verify', isLoading: sendCode.isPending, onPress: handleVerify }}
    />
  );
}
