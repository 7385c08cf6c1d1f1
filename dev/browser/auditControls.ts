import type { Insets } from 'react-native';

import { getComponentProp } from './getComponentProp';
import { sizes } from '../../src/config/theme';

const CONTROL_SELECTOR = 'button, input, textarea, [tabindex="0"]';

/** Describes each visible control that lacks a role, a label or a full touch target. */
export function auditControls(): string[] {
  return [...document.querySelectorAll<HTMLElement>(CONTROL_SELECTOR)]
    .filter(isAccessibleControl)
    .flatMap(auditControl);
}

function isAccessibleControl(element: HTMLElement): boolean {
  const isInteractive =
    element.matches('input, textarea') ||
    ['onPress', 'onLongPress'].some((propName) => getComponentProp(element, propName));
  return (
    isInteractive &&
    element.offsetHeight > 0 &&
    !element.closest('[aria-hidden=true]') &&
    getComponentProp(element, 'accessible') !== false
  );
}

function auditControl(element: HTMLElement): string[] {
  const label = element.ariaLabel || element.innerText;
  const { width, height } = measureTouchTarget(element);
  // WCAG exempts a link inside a sentence from the target size.
  const isInline = getComputedStyle(element).display === 'inline';
  return [
    !element.role && !element.matches('input, textarea') && 'has no role',
    !label && 'has no label',
    !isInline &&
      Math.min(width, height) < sizes.minTouchTarget &&
      `has a touch target of ${width}×${height}`,
  ]
    .filter(Boolean)
    .map((violation) => `label="${label.slice(0, 60)}" ${violation}`);
}

function measureTouchTarget(element: HTMLElement): { width: number; height: number } {
  const hitSlop = getComponentProp<number | Insets>(element, 'hitSlop') ?? 0;
  const getSlop = (side: keyof Insets): number =>
    typeof hitSlop === 'number' ? hitSlop : (hitSlop[side] ?? 0);
  return {
    width: element.offsetWidth + getSlop('left') + getSlop('right'),
    height: element.offsetHeight + getSlop('top') + getSlop('bottom'),
  };
}
