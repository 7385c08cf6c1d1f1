import type { ReactNode } from 'react';

import type { CustomerResponse } from '../../api/generated';
import { joinDetails } from '../../utils/text';
import Avatar from '../Common/Avatar';
import ListRow from '../Common/ListRow';

interface CustomerRowProps {
  customer: CustomerResponse;
  onPress: () => void;
}

export default function CustomerRow({ customer, onPress }: CustomerRowProps): ReactNode {
  const { id, name, contactName, email } = customer;
  return (
    <ListRow
      title={name}
      aria-label={name}
      subtitle={joinDetails(contactName, email)}
      leading={<Avatar id={id} name={name} size={40} shape="tile" />}
      onPress={onPress}
    />
  );
}
