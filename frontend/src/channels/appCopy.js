/** A phone holds the whole app from the start. */
export const keepAppOnDevice = async () => true;
