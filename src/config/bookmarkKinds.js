export const BOOKMARK_KINDS = ['launch', 'landing', 'thermal', 'other'];
