import { check } from '@chalkbridge/rules/problems';
import { REFUSALS } from '@chalkbridge/rules/refusals';
import { MEMBER_HAS_LEFT } from './database/errors.js';
import { isOutage } from './outage.js';

/** An expected "no". `fields` places it beside a form's fields, as `{ name: { code, limit? } }`. */
export class Refusal extends Error {
  constructor(code, { fields, retryAfterSeconds } = {}) {
    const [status, message] = REFUSALS[code];
    super(message);
    Object.assign(this, { code, status, fields, retryAfterSeconds });
  }

  /** A refusal that the app shows beside one field. */
  static about(field, code) {
    return new Refusal(code, { fields: { [field]: { code } } });
  }

  toJSON() {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

export function found(thing) {
  if (!thing) throw new Refusal('not_found');
  return thing;
}

/** `thing` is what the member can see, if anything, and `ownerField` names whose it is. */
export function ownedBy(member, thing, ownerField) {
  if (found(thing)[ownerField] !== member.id) throw new Refusal('forbidden');
  return thing;
}

export function validated(schema, input) {
  const { value, fields } = check(schema, input);
  if (fields) throw new Refusal('invalid_input', { fields });
  return value;
}

/** What a client may learn of any error. Unexpected ones are logged instead of shown. */
export function asRefusal(error, log) {
  if (error instanceof Refusal) return error;
  if (error.code === MEMBER_HAS_LEFT) return new Refusal('not_found');
  if (error.type === 'entity.too.large') return new Refusal('body_too_large');
  if (error.status >= 400 && error.status < 500) return new Refusal('malformed_request');
  log.error({ err: error }, 'request failed');
  if (isOutage(error)) return new Refusal('unavailable', { retryAfterSeconds: 2 });
  return new Refusal('server_error');
}
