// ECONNREFUSED, ENOSPC and the like, from a socket or a disk.
const SYSTEM_CODE = /^E(?!RR_)[A-Z_]+$/;
// PostgreSQL is unreachable, full, stopping or starting, failing on its disk, or only a standby.
const POSTGRES_CODE = /^(08...|53...|57P..|58...|25006)$/;
// The driver gives these no code.
const DRIVER_MESSAGE = /^(Connection terminated|Query read timeout|timeout ex)|is not queryable$/;

const isFromS3 = (error) => Boolean(error.$metadata);

/** Whether the database or the file store failed, so that the same request may succeed later. */
export const isOutage = (error) =>
  SYSTEM_CODE.test(error.code) ||
  POSTGRES_CODE.test(error.code) ||
  DRIVER_MESSAGE.test(error.message) ||
  isFromS3(error);
