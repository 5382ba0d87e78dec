import { lightFormat } from 'date-fns/lightFormat';

/** A picked moment as the API writes it: a UTC instant, or the local day alone. */
export const toDateValue = (date, withTime) =>
  withTime ? date.toISOString() : lightFormat(date, 'yyyy-MM-dd');
