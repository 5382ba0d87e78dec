import pino from 'pino';

export function createLog(level, destination) {
  return pino(
    {
      level,
      // Database and mail errors carry rows and recipients in their other properties.
      serializers: { err: ({ name, code, message, stack }) => ({ name, code, message, stack }) },
    },
    destination,
  );
}
