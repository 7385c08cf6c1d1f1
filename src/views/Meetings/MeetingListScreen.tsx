import type { ReactNode } from 'react';

import TabHeader from '../../components/Common/TabHeader';

export default function MeetingListScreen(): ReactNode {
  return <TabHeader title="Meetings" />;
}
