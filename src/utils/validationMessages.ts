import type { z } from 'zod';

/** Words the issues of the generated request schemas as the server words its field errors. */
export function getValidationMessage(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.input === '' || issue.input === undefined || issue.input === null) {
    return 'This is required.';
  }
  switch (issue.code) {
    case 'too_small':
      if (issue.origin === 'string') {
        return `Use at least ${issue.minimum} characters.`;
      }
      return issue.origin === 'array'
        ? `Add at least ${issue.minimum}.`
        : `Enter ${issue.minimum} or more.`;
    case 'too_big':
      if (issue.origin === 'string') {
        return `Use ${issue.maximum} characters or fewer.`;
      }
      return issue.origin === 'array'
        ? `Use ${issue.maximum} or fewer.`
        : `Enter ${issue.maximum} or less.`;
    case 'invalid_format':
      return issue.format === 'email'
        ? 'Enter a valid email address.'
        : 'This has characters that can’t be used here.';
    default:
      return undefined;
  }
}
