import { Path2D } from '@napi-rs/canvas';
import QRCode from 'qrcode';

/** A4, landscape, in points. */
export const PAGE = { width: 842, height: 595 };
export const INK = {
  navy: '#14283f',
  blue: '#006adb',
  gold: '#b08a2e',
  chalk: '#ffd866',
  grey: '#555555',
  white: '#ffffff',
};

function stroke(pen, outline, strokeStyle, lineWidth) {
  Object.assign(pen, { strokeStyle, lineWidth });
  pen.stroke(new Path2D(outline));
}

function fill(pen, outline, fillStyle) {
  pen.fillStyle = fillStyle;
  pen.fill(new Path2D(outline));
}

const diamond = (x, y, r) => `M${x - r} ${y}L${x} ${y - r}L${x + r} ${y}L${x} ${y + r}Z`;
const circle = (r) => `M${-r} 0A${r} ${r} 0 1 0 ${r} 0A${r} ${r} 0 1 0 ${-r} 0Z`;
const border = (inset) =>
  `M${inset} ${inset}H${PAGE.width - inset}V${PAGE.height - inset}H${inset}Z`;

/** It stays clear of the edge that an office printer cannot reach. */
export function drawFrame(pen) {
  stroke(pen, border(24), INK.navy, 5);
  stroke(pen, border(33), INK.gold, 1);
  for (const x of [33, PAGE.width - 33])
    for (const y of [33, PAGE.height - 33]) fill(pen, diamond(x, y, 5), INK.gold);
}

export function drawRule(pen, { x, y, width }) {
  stroke(pen, `M${x - width / 2} ${y}H${x - 10}M${x + 10} ${y}H${x + width / 2}`, INK.gold, 0.75);
  fill(pen, diamond(x, y, 3.5), INK.gold);
}

/** Chalkbridge's mark in a rosette. */
export function drawSeal(pen, { x, y, radius }) {
  const points = Array.from({ length: 72 }, (_, index) => {
    const [reach, angle] = [index % 2 ? 64 : 70, (index * Math.PI) / 36];
    return `${reach * Math.cos(angle)} ${reach * Math.sin(angle)}`;
  });
  pen.save();
  pen.translate(x, y);
  pen.scale(radius / 70, radius / 70);
  fill(pen, `M${points.join('L')}Z`, INK.gold);
  fill(pen, circle(58), INK.navy);
  stroke(pen, circle(53), INK.chalk, 1);
  pen.translate(-50, -52);
  pen.lineCap = 'round';
  stroke(pen, 'M24 72C27 43 37 28 50 28S73 43 76 72', INK.white, 7.5);
  stroke(pen, 'M43 32V56M57 32V56', INK.white, 3.5);
  fill(pen, 'M14 53H82L88 61H14Z', INK.chalk);
  pen.restore();
}

export function drawQrCode(pen, text, { x, y, size }) {
  const { modules } = QRCode.create(text);
  const squares = Array.from(modules.data, (isDark, index) =>
    isDark ? `M${index % modules.size} ${Math.floor(index / modules.size)}h1v1h-1Z` : '',
  );
  pen.save();
  pen.translate(x - size / 2, y - size / 2);
  pen.scale(size / modules.size, size / modules.size);
  fill(pen, squares.join(''), INK.navy);
  pen.restore();
}
