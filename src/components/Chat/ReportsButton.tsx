import type { ReactNode } from 'react';

import { useMessageReports } from '../../hooks/Chat/useMessageReports';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import IconButton from '../Common/IconButton';

/** For admins. It shows only while a report is open. */
export default function ReportsButton(): ReactNode {
  const navigation = useAppNavigation();
  const { data: reports = [] } = useMessageReports();
  return (
    reports.length > 0 && (
      <IconButton
        icon="flag-outline"
        label="Reported messages"
        color="warning"
        onPress={() => navigation.navigate('MessageReports')}
      />
    )
  );
}
