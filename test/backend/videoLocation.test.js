import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { withoutLocation } from '../../backend/apps/files/videoLocation.js';
import { makeMp4, mp4Box } from '../support/sampleFiles.js';

const HANOI = '+21.0285+105.8542/';
const value = (type, text) => mp4Box(type, mp4Box('data', Buffer.alloc(8), text));
const handler = mp4Box('hdlr', Buffer.alloc(24));

const video = Buffer.concat([
  makeMp4({
    movie: [
      mp4Box('trak', mp4Box('udta', mp4Box('loci', HANOI))),
      mp4Box(
        'udta',
        mp4Box('©xyz', HANOI),
        mp4Box('meta', Buffer.alloc(4), handler, mp4Box('ilst', value('©xyz', HANOI))),
      ),
      mp4Box(
        'meta',
        handler,
        mp4Box(
          'keys',
          Buffer.alloc(8),
          mp4Box('mdta', 'com.apple.quicktime.title'),
          mp4Box('mdta', 'com.apple.quicktime.location.ISO6709'),
        ),
        mp4Box('ilst', value('\0\0\0\x01', 'Role play'), value('\0\0\0\x02', HANOI)),
      ),
    ],
  }),
  mp4Box('uuid', Buffer.from('be7acfcb97a942e89c71999491e3afac', 'hex'), HANOI),
]);

function* inChunks(bytes, size) {
  for (let start = 0; start < bytes.length; start += size)
    yield Buffer.from(bytes.subarray(start, start + size));
}

test('a video loses each kind of location and nothing else, however it is split', async () => {
  for (const size of [1, 7, 100, 5030, video.length]) {
    const clean = await buffer(withoutLocation(inChunks(video, size)));
    assert.equal(clean.length, video.length);
    assert.doesNotMatch(clean.toString('latin1'), /21\.0285|location/);
    assert.ok(clean.includes('Role play'));
    assert.equal(clean.indexOf(video.subarray(0, video.indexOf('moov'))), 0);
  }
});

test('a video that was cut short keeps its length and shows no location', async () => {
  for (let length = video.indexOf('moov'); length < video.length; length += 1) {
    const clean = await buffer(withoutLocation(inChunks(video.subarray(0, length), 1000)));
    assert.deepEqual([clean.length, clean.includes('21.0285')], [length, false]);
  }
});
