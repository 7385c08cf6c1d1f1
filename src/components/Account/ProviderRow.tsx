import type { ReactNode } from 'react';

import type { ProviderName } from '../../api/generated';
import { useLinkProvider, useUnlinkProvider } from '../../hooks/Account/useSignInMethods';
import { useCurrentUser } from '../../hooks/Common/useSession';
import { PROVIDER_LABELS } from '../../utils/providers';
import Button from '../Common/Button';
import ListRow from '../Common/ListRow';

interface ProviderRowProps {
  provider: ProviderName;
  isLinked: boolean;
}

export default function ProviderRow({ provider, isLinked }: ProviderRowProps): ReactNode {
  const linkProvider = useLinkProvider();
  const unlinkProvider = useUnlinkProvider();
  const mutation = isLinked ? unlinkProvider : linkProvider;
  const needsVerifiedEmail = !useCurrentUser().isEmailVerified && !isLinked;
  const label = isLinked ? 'Unlink' : 'Link';
  return (
    <ListRow
      title={PROVIDER_LABELS[provider]}
      subtitle={needsVerifiedEmail ? 'Verify your email first' : undefined}
      icon={provider}
      trailing={
        <Button
          label={label}
          accessibilityLabel={`${label} ${PROVIDER_LABELS[provider]}`}
          variant="text"
          isCompact
          isDisabled={needsVerifiedEmail}
          isLoading={mutation.isPending}
          onPress={() => mutation.mutate(provider)}
        />
      }
    />
  );
}
