import { StackActions, StackRouter } from '@react-navigation/native';

import { ignoreRepeatedPush } from './ignoreRepeatedPush';

const OPTIONS = { routeNames: ['Tabs', 'TicketDetail'], routeParamList: {}, routeGetIdList: {} };

function pushTickets(...ticketIds) {
  const router = StackRouter({});
  const { getStateForAction } = ignoreRepeatedPush(router);
  let state = router.getInitialState(OPTIONS);
  for (const ticketId of ticketIds) {
    state = getStateForAction(state, StackActions.push('TicketDetail', { ticketId }), OPTIONS);
  }
  return state.routes.slice(1).map(({ params }) => params.ticketId);
}

test('pushing the top screen again changes nothing', () => {
  expect(pushTickets('a', 'a')).toEqual(['a']);
});

test('a screen that is lower in the stack can be pushed again', () => {
  expect(pushTickets('a', 'b', 'a')).toEqual(['a', 'b', 'a']);
});
