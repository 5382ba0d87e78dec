import assert from 'node:assert/strict';
import { test } from 'node:test';
import { codeInput, passwordChangeInput } from '@chalkbridge/rules/identity';
import { commentInput, resourceChanges } from '@chalkbridge/rules/library';
import { check } from '@chalkbridge/rules/problems';

test('required text must have something to see, unless it is a password', () => {
  for (const blank of ['\u200b', '\u3164 \u2800', '\u202a\u202c']) {
    assert.equal(check(resourceChanges, { title: blank }).fields.title.code, 'required');
    assert.equal(check(commentInput, { text: blank }).fields.text.code, 'required');
    assert.ok(
      check(passwordChangeInput, { currentPassword: blank, newPassword: blank.repeat(8) }).value,
    );
  }
  assert.equal(check(commentInput, { text: '👩‍🏫' }).value.text, '👩‍🏫');
});

test('a pasted code loses its invisible marks', () => {
  assert.equal(check(codeInput, { code: '\u200e1234 5678\u200b' }).value.code, '12345678');
});
