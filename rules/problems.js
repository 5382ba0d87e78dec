const BELOW = { array: 'too_few', string: 'too_short' };
const ABOVE = { array: 'too_many', string: 'too_long' };

/** A schema names a problem of its own in a refinement's message. */
function describe(issue) {
  if (issue.code === 'custom') return { code: issue.message, limit: issue.params?.limit };
  if ((issue.input ?? '') === '') return { code: 'required' };
  if (issue.code === 'too_small')
    return { code: BELOW[issue.origin] ?? 'too_small', limit: issue.minimum };
  if (issue.code === 'too_big')
    return { code: ABOVE[issue.origin] ?? 'too_big', limit: issue.maximum };
  return { code: issue.format === 'email' ? 'bad_email' : 'invalid' };
}

/**
 * Checks input in the same way for a form and for the server.
 * Gives `{ value }`, or `{ fields }` with each field's first problem as `{ code, limit? }`.
 */
export function check(schema, input) {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { value: result.data };
  const fields = {};
  for (const issue of result.error.issues) fields[issue.path[0] ?? 'input'] ??= describe(issue);
  return { fields };
}
