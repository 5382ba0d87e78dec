import assert from 'node:assert/strict';
import { test } from 'node:test';
import { payAmount } from '@chalkbridge/rules/pay';

test('pay is read as people type it', () => {
  const spellings = [
    [
      15_000_000,
      [
        15e6,
        '15000000',
        '15.000.000',
        '15,000,000',
        ' 15 000 000 ',
        '１５，０００，０００',
        '15tr',
        '15 Triệu'.normalize('NFD'),
      ],
    ],
    [15_500_000, ['15,5 triệu', '15.5m']],
    [350_000, ['350k', '350.000', '350 nghìn']],
    [1200.5, ['1,200.50', '1.200,50', '1200,5']],
    [null, ['', '  ', null]],
  ];
  for (const [amount, typed] of spellings)
    for (const text of typed) assert.equal(payAmount.parse(text), amount, `${text}`);
});

test('pay that could mean two things is refused, not guessed', () => {
  for (const text of ['15.000.00', '1.5.000', '15,000.000', '0.500', '15-20', '$500', 'thỏa thuận'])
    assert.equal(payAmount.safeParse(text).error?.issues[0].message, 'bad_amount', text);
});
