import { queryOptions } from '@tanstack/react-query';

import { listLiveHuddles } from '../../api/generated';
import { fetchAllPages } from '../../api/pagination';

export const liveHuddlesQuery = queryOptions({
  queryKey: ['huddles'],
  queryFn: ({ signal }) => fetchAllPages((params) => listLiveHuddles(params, { signal })),
  // Leaving the workspace or the channel also takes a member out of its huddle.
  meta: { refreshOn: ['huddle.changed', 'member.changed', 'channel.changed'], isPersisted: false },
});
