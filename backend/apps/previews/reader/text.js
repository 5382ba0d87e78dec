import { MAX_BODY_LENGTH } from '../../search/index.js';

/** Files hold characters that PostgreSQL refuses. */
export const storable = (text, maxLength = MAX_BODY_LENGTH) =>
  text
    .slice(0, maxLength)
    .toWellFormed()
    .replace(/[^\P{Cc}\s]/gu, '');
