import { type ReactElement, type ReactNode, useState } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { styles } from './styles/searchStyles';
import Button from '../../components/Common/Button';
import Chip from '../../components/Common/Chip';
import ChipRow from '../../components/Common/ChipRow';
import EmptyState from '../../components/Common/EmptyState';
import ListIllustration from '../../components/Common/ListIllustration';
import ListRow from '../../components/Common/ListRow';
import QueryList from '../../components/Common/QueryList';
import Screen from '../../components/Common/Screen';
import SearchField from '../../components/Common/SearchField';
import SectionHeader from '../../components/Common/SectionHeader';
import SearchResultRow from '../../components/Search/SearchResultRow';
import { layout } from '../../config/theme';
import { useChannelLabel } from '../../hooks/Chat/useChannels';
import { useDebouncedValue } from '../../hooks/Common/useDebouncedValue';
import { useWorkspace } from '../../hooks/Common/useSession';
import { useSearch } from '../../hooks/Search/useSearch';
import type { ScreenProps } from '../../types/routes';
import { SEARCH_GROUPS, type SearchGroup, type SearchRow } from '../../utils/searchResults';

export default function SearchScreen({ navigation, route }: ScreenProps<'Search'>): ReactNode {
  const channelId = route.params?.channelId;
  const workspace = useWorkspace();
  const scopeName = useChannelLabel(channelId) ?? workspace.name;
  const [text, setText] = useState('');
  const [selectedGroup, setSelectedGroup] = useState<SearchGroup>();
  const query = useDebouncedValue(text.trim());
  const searchQuery = useSearch(query, selectedGroup, channelId);
  const groups = SEARCH_GROUPS.filter(
    ({ permission }) => !permission || workspace.permissions.includes(permission),
  );
  const illustration = <ListIllustration icon="magnify" />;

  function renderRow(row: SearchRow): ReactElement {
    switch (row.type) {
      case 'header':
        return <SectionHeader title={row.group.label} detail={row.countLabel} />;
      case 'result':
        return <SearchResultRow result={row.result} query={query} />;
      case 'more':
        return (
          <ListRow
            title={`See all in ${row.group.label}`}
            color="accentText"
            hasChevron
            onPress={() => setSelectedGroup(row.group)}
          />
        );
    }
  }

  return (
    <Screen
      offlineMessage="Search needs a connection."
      header={
        <SafeAreaView edges={['top']} style={[layout.row, styles.header]}>
          <SearchField
            placeholder={`Search ${scopeName}`}
            value={text}
            onChangeText={setText}
            autoFocus
            style={layout.fill}
          />
          <Button label="Cancel" variant="text" onPress={navigation.goBack} />
        </SafeAreaView>
      }
    >
      {!channelId && (
        <ChipRow>
          {[undefined, ...groups].map((group) => (
            <Chip
              key={group?.label ?? 'All'}
              label={group?.label ?? 'All'}
              isSelected={group === selectedGroup}
              onPress={() => setSelectedGroup(group)}
            />
          ))}
        </ChipRow>
      )}
      {query === '' ? (
        <EmptyState
          illustration={illustration}
          title={channelId ? 'Find a message' : 'Find anything'}
          message={
            channelId
              ? 'Type a word from it.'
              : 'Try a name, a word from a message, or a number such as INV-0118.'
          }
        />
      ) : (
        <QueryList
          key={selectedGroup?.label}
          query={searchQuery}
          rows={searchQuery.data}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          renderItem={({ item }) => renderRow(item)}
          emptyState={
            <EmptyState
              illustration={illustration}
              title="No results"
              message={
                selectedGroup
                  ? `Nothing in ${selectedGroup.label} matches “${query}”.`
                  : `Nothing matches “${query}”. Check the spelling or try fewer words.`
              }
              action={
                selectedGroup && {
                  label: 'Search everything',
                  variant: 'secondary',
                  onPress: () => setSelectedGroup(undefined),
                }
              }
            />
          }
        />
      )}
    </Screen>
  );
}
