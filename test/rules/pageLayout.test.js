import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pageLayout } from '../../frontend/src/screens/reader/pageLayout.js';

const pages = Array(100).fill({ drawing: { width: 2, height: 3 } });
const [near, far] = [600, 300].map((pageWidth) => pageLayout({ pageWidth, margin: 8, gap: 12 }));

test('a zoom keeps the same spot of any page, in and out', () => {
  for (const index of [0, 1, 99]) {
    const small = { x: 8 + 50, y: far.ofPage(pages, index).offset + 100 };
    const large = { x: 8 + 100, y: near.ofPage(pages, index).offset + 200 };
    assert.deepEqual(far.afterZoom(pages, small, 2), large);
    assert.deepEqual(near.afterZoom(pages, large, 0.5), small);
  }
  assert.deepEqual(far.afterZoom(pages, { x: 0, y: 0 }, 2), { x: 0, y: 0 });
});
