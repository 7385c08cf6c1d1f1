import { type ComponentProps, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { ChannelResponse, MemberResponse } from '../../api/generated';
import { createMessageBodyBodyMax } from '../../api/generated/requestSchemas';
import { sizes, spacing } from '../../config/theme';
import { useChannelMembers } from '../../hooks/Chat/useChannels';
import { useGetMemberName } from '../../hooks/Common/useMembers';
import { useCurrentUser } from '../../hooks/Common/useSession';
import type { Draft } from '../../types/chat';
import { completeMention, encodeMentions, findMentionQuery } from '../../utils/mentions';
import { containsText } from '../../utils/text';
import Composer from '../Common/Composer';
import ListRow from '../Common/ListRow';
import MemberAvatar from '../Common/MemberAvatar';

const MAX_SUGGESTION_COUNT = 8;

interface MentionComposerProps extends Omit<
  ComponentProps<typeof Composer>,
  'value' | 'maxLength' | 'onChangeText' | 'onSend'
> {
  channel: ChannelResponse;
  draft: Draft;
  onChangeDraft: (draft: Draft) => void;
  /** Receives the message body, in which mentions are ids. */
  onSend: (body: string) => void;
}

/** A composer that suggests the channel's members after an "@". */
export default function MentionComposer({
  channel,
  draft,
  onChangeDraft,
  onSend,
  children,
  ...composerProps
}: MentionComposerProps): ReactNode {
  const ownUserId = useCurrentUser().id;
  const members = useChannelMembers(channel);
  const getMemberName = useGetMemberName();
  // Null from a change of the text until the input reports the new selection.
  const [reportedCaretIndex, setReportedCaretIndex] = useState<number | null>(null);
  const caretIndex = reportedCaretIndex ?? draft.text.length;
  const query = findMentionQuery(draft.text, caretIndex);
  const suggestions = members.filter(
    ({ userId, displayName }) =>
      query !== null &&
      userId !== ownUserId &&
      query !== `${displayName} ` &&
      containsText(displayName, query),
  );
  const chosenMembers = draft.mentionedUserIds.map((userId) => ({
    userId,
    displayName: getMemberName(userId),
  }));
  const body = encodeMentions(draft, [...chosenMembers, ...members]);

  function handleSelect(member: MemberResponse): void {
    setReportedCaretIndex(null);
    onChangeDraft(completeMention(draft, caretIndex, member));
  }

  function handleChangeText(text: string): void {
    setReportedCaretIndex(null);
    onChangeDraft({ ...draft, text });
  }

  return (
    <Composer
      {...composerProps}
      value={draft.text}
      maxLength={createMessageBodyBodyMax - (body.length - draft.text.trim().length)}
      onChangeText={handleChangeText}
      onSelectionChange={({ nativeEvent }) => setReportedCaretIndex(nativeEvent.selection.end)}
      onSend={() => onSend(body)}
    >
      {children}
      {suggestions.length > 0 && (
        <ScrollView keyboardShouldPersistTaps="always" style={styles.suggestions}>
          {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((member) => (
            <ListRow
              key={member.userId}
              title={member.displayName}
              aria-label={`${member.displayName}, mention`}
              leading={<MemberAvatar userId={member.userId} size={28} />}
              onPress={() => handleSelect(member)}
              style={styles.suggestion}
            />
          ))}
        </ScrollView>
      )}
    </Composer>
  );
}

const styles = StyleSheet.create({
  suggestions: { maxHeight: sizes.minTouchTarget * 3.5, marginHorizontal: -spacing.lg },
  suggestion: { minHeight: sizes.minTouchTarget, paddingVertical: 0 },
});
