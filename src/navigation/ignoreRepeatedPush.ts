import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';

/** A router override that keeps a double tap from pushing the same screen twice. */
export function ignoreRepeatedPush<State extends NavigationState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Pick<Router<State, Action>, 'getStateForAction'> {
  return {
    getStateForAction: (state, action, options) =>
      action.type === 'PUSH' &&
      serializeRoute(action.payload) === serializeRoute(state.routes[state.index])
        ? state
        : router.getStateForAction(state, action, options),
  };
}

function serializeRoute(route: { name?: string; params?: object } = {}): string {
  return JSON.stringify([route.name, route.params]);
}
