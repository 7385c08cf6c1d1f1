import { type ReactNode, useState } from 'react';

import Button from '../../components/Common/Button';
import EmptyState from '../../components/Common/EmptyState';
import FloatingActionButton from '../../components/Common/FloatingActionButton';
import IconButton from '../../components/Common/IconButton';
import ListIllustration from '../../components/Common/ListIllustration';
import Screen from '../../components/Common/Screen';
import TabHeader from '../../components/Common/TabHeader';
import MeetingList from '../../components/Meetings/MeetingList';
import WeekStrip from '../../components/Meetings/WeekStrip';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useCurrentTime } from '../../hooks/Common/useCurrentTime';
import { useMeetingsFrom } from '../../hooks/Meetings/useMeetings';
import { formatIsoDate, formatShortDate } from '../../utils/dates';

export default function MeetingListScreen(): ReactNode {
  const navigation = useAppNavigation();
  const today = formatIsoDate(useCurrentTime());
  // Null follows today, also past midnight.
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const date = chosenDate ?? today;
  const query = useMeetingsFrom(date);
  const scheduleAction = {
    label: 'Schedule meeting',
    onPress: () => navigation.navigate('MeetingForm', { date }),
  };
  return (
    <Screen
      fill="surface"
      header={
        <TabHeader title="Meetings">
          {date === today ? (
            <IconButton
              icon="history"
              label="Past meetings"
              onPress={() => navigation.navigate('PastMeetings')}
            />
          ) : (
            <Button label="Today" variant="text" onPress={() => setChosenDate(null)} />
          )}
        </TabHeader>
      }
    >
      <WeekStrip
        selectedDate={date}
        today={today}
        onSelect={(selectedDate) => setChosenDate(selectedDate === today ? null : selectedDate)}
      />
      <MeetingList
        key={date}
        query={query}
        emptyState={
          <EmptyState
            illustration={<ListIllustration icon="calendar-plus" />}
            title={
              date === today ? 'No meetings coming up' : `Nothing from ${formatShortDate(date)} on`
            }
            message="Set a time and an agenda, and your invitees get it for their calendars."
            action={{ ...scheduleAction, icon: 'plus' }}
          />
        }
      />
      {Boolean(query.data?.length) && <FloatingActionButton {...scheduleAction} />}
    </Screen>
  );
}
