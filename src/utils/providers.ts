import type { ProviderName } from '../api/generated';

export const PROVIDER_LABELS: Record<ProviderName, string> = { google: 'Google', apple: 'Apple' };
