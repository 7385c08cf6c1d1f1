/** Reads addresses as people type or paste them: any separator, with or without `Name <…>`. */
export function parseEmailList(text: string): string[] {
  return text
    .replace(
      /(?:"[^"]*"|[^,;\n<>@"]*)\s*<([^<>]*)>/g,
      (match: string, address: string, offset: number) =>
        // What follows an @ is the domain of a bare address, and not a name.
        text[offset - 1] === '@' ? `${match.split(/\s/)[0]} ${address} ` : ` ${address} `,
    )
    .split(/[\s,;]+/)
    .filter(Boolean);
}
