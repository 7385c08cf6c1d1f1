import { QueryClient } from '@tanstack/react-query';

import { updateCachedData } from './updateCachedData';

const queryKey = ['numbers'];
const queryClient = new QueryClient();
const addThree = (numbers) => [...new Set([...numbers, 3])];

afterEach(() => queryClient.clear());

test('a change survives an older response that was in flight', async () => {
  let resolveResponse;
  const fetch = queryClient.fetchQuery({
    queryKey,
    queryFn: () => new Promise((resolve) => (resolveResponse = resolve)),
  });

  updateCachedData(queryClient, queryKey, addThree);
  resolveResponse([1, 2]);
  await fetch;

  expect(queryClient.getQueryData(queryKey)).toEqual([1, 2, 3]);
});

test('outdated data stays outdated after a change', async () => {
  queryClient.setQueryData(queryKey, [1]);
  await queryClient.invalidateQueries({ queryKey });

  updateCachedData(queryClient, queryKey, addThree);

  expect(queryClient.getQueryState(queryKey)).toMatchObject({ data: [1, 3], isInvalidated: true });
});
