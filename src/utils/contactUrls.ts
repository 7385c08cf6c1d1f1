/** Keeps what can be dialled. "+44 (0)20 7946 0000 ext. 12" gives "tel:+442079460000,12". */
export function buildPhoneUrl(phone: string): string {
  const number = phone
    .replace(/^(\+\d+\s*)\(0\)/, '$1')
    .replace(/(ext\.?|x)\s*(?=\d)/i, ',')
    .replace(/[^\d+,]/g, '');
  return `tel:${number}`;
}

export function buildMailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
