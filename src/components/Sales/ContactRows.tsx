import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { copyText } from '../../services/feedback';
import { buildMailUrl, buildPhoneUrl } from '../../utils/contactUrls';
import ListRow from '../Common/ListRow';
import RowGroup from '../Common/RowGroup';

interface ContactRowsProps {
  phone: string;
  email: string | null;
}

export default function ContactRows({ phone, email }: ContactRowsProps): ReactNode {
  if (!phone && !email) {
    return null;
  }
  return (
    <RowGroup>
      {phone !== '' && (
        <ListRow
          title={phone}
          icon="phone-outline"
          color="accentText"
          accessibilityHint="Calls this number"
          onPress={() => openContact(buildPhoneUrl(phone), phone)}
        />
      )}
      {email !== null && (
        <ListRow
          title={email}
          icon="email-outline"
          color="accentText"
          accessibilityHint="Writes an email"
          onPress={() => openContact(buildMailUrl(email), email)}
        />
      )}
    </RowGroup>
  );
}

function openContact(url: string, text: string): void {
  Linking.openURL(url).catch(() => copyText(text, 'No app can open this, so it was copied'));
}
