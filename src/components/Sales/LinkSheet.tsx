import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useServices } from '../../hooks/Common/useServices';
import { useShowError } from '../../hooks/Common/useShowError';
import { copyText } from '../../services/feedback';
import type { SalesRoutes } from '../../types/routes/sales';
import ActionSheet from '../Common/ActionSheet';
import type { BottomSheetProps } from '../Common/BottomSheet';

interface LinkSheetProps extends BottomSheetProps {
  url: string;
  mail: SalesRoutes['CustomerMail'];
}

/** The ways to get a signing link or a payment link to a customer. */
export default function LinkSheet({ url, mail, ...sheetProps }: LinkSheetProps): ReactNode {
  const navigation = useAppNavigation();
  const { shareSheet } = useServices();
  const showError = useShowError();
  return (
    <ActionSheet
      {...sheetProps}
      actions={[
        {
          label: 'Share link',
          icon: 'export-variant',
          onPress: () => shareSheet.shareText(url).catch(showError),
        },
        { label: 'Copy link', icon: 'content-copy', onPress: () => copyText(url, 'Link copied') },
        {
          label: 'Send by email',
          icon: 'email-outline',
          onPress: () => navigation.navigate('CustomerMail', mail),
        },
      ]}
    />
  );
}
