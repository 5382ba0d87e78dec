import { PDFDocument } from '@napi-rs/canvas';
import { drawFrame, drawQrCode, drawRule, drawSeal, INK, PAGE } from './ornaments.js';
import { write } from './typesetting.js';

const CENTRE = { x: PAGE.width / 2, width: 660, colour: INK.navy };
const QUIET = { ...CENTRE, size: 13, colour: INK.grey };
const CAPTION = { size: 9, width: 130, colour: INK.grey };
const [LEFT, RIGHT] = [125, PAGE.width - 125];

function drawStatement(pen, words, facts) {
  write(pen, words.heading.toUpperCase(), { ...CENTRE, y: 104, size: 34, weight: 600 });
  if (words.subheading) write(pen, words.subheading, { ...QUIET, y: 138, size: 15 });
  write(pen, words.certifies, { ...QUIET, y: 180 });
  write(pen, facts.holder, {
    ...CENTRE,
    y: 228,
    size: 42,
    height: 66,
    weight: 600,
    colour: INK.blue,
  });
  drawRule(pen, { ...CENTRE, y: 270, width: 420 });
  write(pen, words.attended, { ...QUIET, y: 297 });
  write(pen, facts.workshop, { ...CENTRE, y: 350, size: 23, height: 76, weight: 600 });
}

function drawParticulars(pen, words, facts) {
  const particular = (name, { x, y, width, height }) => {
    write(pen, words[name].toUpperCase(), { ...CAPTION, x, y });
    write(pen, facts[name], {
      ...CENTRE,
      x,
      y: y + 8 + height / 2,
      width,
      height,
      size: 14,
      weight: 600,
    });
  };
  particular('date', { x: CENTRE.x - 90, y: 420, width: 170, height: 22 });
  particular('duration', { x: CENTRE.x + 90, y: 420, width: 170, height: 22 });
  particular('host', { x: CENTRE.x, y: 474, width: 420, height: 30 });
}

function drawProof(pen, words, checkUrl) {
  drawSeal(pen, { x: LEFT, y: 454, radius: 44 });
  write(pen, 'Chalkbridge', { ...CENTRE, x: LEFT, y: 511, size: 12, weight: 600 });
  drawQrCode(pen, checkUrl, { x: RIGHT, y: 454, size: 82 });
  write(pen, words.scan, { ...CAPTION, x: RIGHT, y: 511 });
  write(pen, checkUrl, { ...QUIET, y: 544, size: 8 });
}

export function drawCertificate({ words, facts, checkUrl }) {
  const pdf = new PDFDocument({
    title: `${words.heading}: ${facts.holder}`,
    creator: 'Chalkbridge',
  });
  const pen = pdf.beginPage(PAGE.width, PAGE.height);
  drawFrame(pen);
  drawStatement(pen, words, facts);
  drawParticulars(pen, words, facts);
  drawProof(pen, words, checkUrl);
  pdf.endPage();
  return pdf.close();
}
