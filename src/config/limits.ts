export const MAX_FILE_BYTES = 25 * 1024 * 1024;
export const MAX_PAGE_SIZE = 100;
export const MAX_PHOTO_EDGE_PIXELS = 2560;
export const PHOTO_JPEG_QUALITY = 0.8;

export const REQUEST_TIMEOUT_MS = 15_000;
export const TRANSFER_STALL_TIMEOUT_MS = 60_000;
export const POLL_INTERVAL_MS = 15_000;
export const HEARTBEAT_INTERVAL_MS = 15_000;
export const SEARCH_DEBOUNCE_MS = 250;

// AsyncStorage on Android holds 6 MB in all, and a character takes up to three bytes.
export const MAX_CACHE_CHARACTERS = 1_500_000;
export const MAX_CACHE_ENTRY_CHARACTERS = 300_000;
