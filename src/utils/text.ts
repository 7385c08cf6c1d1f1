/** Returns "1 member" or "3 members". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}

/** Returns "Priya", "Priya and Sam" or "Priya, Jonas and Sam". */
export function formatList(items: readonly string[], conjunction = 'and'): string {
  if (items.length < 2) {
    return items.join('');
  }
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}

/** Joins the present parts of a subtitle with middle dots. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getFirstName(displayName: string): string {
  return displayName.split(' ')[0] ?? displayName;
}

export function getInitials(name: string, maxCount: number): string {
  return name
    .split(/[\s&]+/)
    .filter(Boolean)
    .slice(0, maxCount)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** Compares without case and accents. */
export function containsText(text: string, query: string): boolean {
  return normalizeText(text).includes(normalizeText(query.trim()));
}

export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
