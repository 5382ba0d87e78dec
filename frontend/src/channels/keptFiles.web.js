/** A browser hands each download to its user's own folder, where the app can neither list nor erase it. */

export const CAN_KEEP_FILES = false;
