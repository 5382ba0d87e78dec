const randomDigit = () => crypto.getRandomValues(new Uint8Array(1))[0] % 16;

/** A browser withholds `crypto.randomUUID` from a page served over plain http, as in a school. */
export const randomUUID = () =>
  'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (place) =>
    (place === 'x' ? randomDigit() : 8 + (randomDigit() % 4)).toString(16),
  );
