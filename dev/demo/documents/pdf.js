import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';

// PDF's standard fonts have no Vietnamese letters. Inter has, but no Chinese, Japanese or Korean.
const inter = (weight) =>
  createRequire(import.meta.url).resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`);

function drawTable(pdf, [header, ...rows]) {
  pdf.table({
    defaultStyle: { padding: 6, border: 0.5, borderColor: '#909090' },
    data: [header.map((text) => ({ text, backgroundColor: '#e6f2ff' })), ...rows],
  });
}

export function writePdf({ title, byline, sections }) {
  const pdf = new PdfDocument({ size: 'A4', margin: 56, info: { Title: title } });
  const style = (weight, size, colour) => pdf.font(inter(weight)).fontSize(size).fillColor(colour);

  style('700Bold', 21, '#006adb').text(title);
  style('400Regular', 10, '#666666').moveDown(0.4).text(byline);
  for (const { heading, lines = [], table } of sections) {
    style('700Bold', 13, '#333333').moveDown().text(heading, { paragraphGap: 6 });
    style('400Regular', 11, '#333333');
    for (const line of lines) pdf.text(line, { paragraphGap: 6, lineGap: 2 });
    if (table) drawTable(pdf, table);
  }
  pdf.end();
  return buffer(pdf);
}
