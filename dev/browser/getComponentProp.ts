interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: Record<string, unknown> | null;
}

/**
 * Returns a prop of the React Native component that rendered `element`. react-native-web drops the
 * props that only a phone applies, such as `hitSlop`, so they are not in the DOM.
 */
export function getComponentProp<Value>(element: Element, propName: string): Value | undefined {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  let fiber: Fiber | null | undefined = fiberEntry?.[1].return;
  while (fiber && typeof fiber.type !== 'string') {
    const value = fiber.memoizedProps?.[propName];
    if (value !== undefined) {
      return value as Value;
    }
    fiber = fiber.return;
  }
  return undefined;
}
