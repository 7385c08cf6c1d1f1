import type { ReactNode } from 'react';

import { NotificationKind, type NotificationPreferencesBody } from '../../api/generated';
import VerifyEmailBanner from '../../components/Account/VerifyEmailBanner';
import QueryBoundary from '../../components/Common/QueryBoundary';
import RowGroup from '../../components/Common/RowGroup';
import Screen from '../../components/Common/Screen';
import ScrollContent from '../../components/Common/ScrollContent';
import StackHeader from '../../components/Common/StackHeader';
import ToggleRow from '../../components/Common/ToggleRow';
import { useWorkspace } from '../../hooks/Common/useSession';
import { useNotificationPreferences } from '../../hooks/Notifications/useNotificationPreferences';
import { toggleItem } from '../../utils/lists';
import { NOTIFICATION_GROUPS, NOTIFICATION_KINDS } from '../../utils/notificationKinds';

export default function NotificationSettingsScreen(): ReactNode {
  const { name, permissions } = useWorkspace();
  const { query, pendingPreferences, savePreferences } = useNotificationPreferences();
  const settings = Object.values(NotificationKind)
    .map((kind) => ({ kind, ...NOTIFICATION_KINDS[kind] }))
    .filter(({ permission }) => !permission || permissions.includes(permission));

  function renderPreferences(preferences: NotificationPreferencesBody): ReactNode {
    const { mutedKinds, isMailEnabled } = preferences;
    return (
      <ScrollContent>
        <VerifyEmailBanner />
        <RowGroup>
          <ToggleRow
            control="switch"
            title="Email what I miss"
            subtitle="When a notification stays unread for 15 minutes"
            icon="email-outline"
            isChecked={isMailEnabled}
            onChange={(isChecked) => savePreferences({ mutedKinds, isMailEnabled: isChecked })}
          />
        </RowGroup>
        {NOTIFICATION_GROUPS.filter((group) =>
          settings.some((setting) => setting.group === group),
        ).map((group) => (
          <RowGroup key={group} title={group}>
            {settings
              .filter((setting) => setting.group === group)
              .map(({ kind, label, icon }) => (
                <ToggleRow
                  key={kind}
                  control="switch"
                  title={label}
                  icon={icon}
                  isChecked={!mutedKinds.includes(kind)}
                  onChange={() =>
                    savePreferences({ isMailEnabled, mutedKinds: toggleItem(mutedKinds, kind) })
                  }
                />
              ))}
          </RowGroup>
        ))}
      </ScrollContent>
    );
  }

  return (
    <Screen header={<StackHeader title="Notifications" subtitle={name} />}>
      <QueryBoundary query={query}>
        {(preferences) => renderPreferences(pendingPreferences ?? preferences)}
      </QueryBoundary>
    </Screen>
  );
}
