import {
  Document,
  HeadingLevel,
  Packer,
  Paragraph,
  Table,
  TableCell,
  TableRow,
  TextRun,
  WidthType,
} from 'docx';

const TEXT_WIDTH_TWIPS = 9000;

const cell = (text, bold) =>
  new TableCell({ children: [new Paragraph({ children: [new TextRun({ text, bold })] })] });

const row = (texts, index) =>
  new TableRow({
    ...(index === 0 && { tableHeader: true }),
    children: texts.map((text) => cell(text, index === 0)),
  });

const grid = (rows) =>
  new Table({
    width: { size: TEXT_WIDTH_TWIPS, type: WidthType.DXA },
    columnWidths: rows[0].map(() => TEXT_WIDTH_TWIPS / rows[0].length),
    margins: { top: 80, left: 100, right: 100 },
    rows: rows.map(row),
  });

const section = ({ heading, lines = [], table }) => [
  new Paragraph({ text: heading, heading: HeadingLevel.HEADING_2, spacing: { before: 280 } }),
  ...lines.map((line) => new Paragraph(line)),
  ...(table ? [grid(table)] : []),
];

export function writeDocx({ title, byline, sections }) {
  const children = [
    new Paragraph({ text: title, heading: HeadingLevel.HEADING_1 }),
    new Paragraph(byline),
    ...sections.flatMap(section),
  ];
  const text = { run: { font: 'Arial', size: '11pt' }, paragraph: { spacing: { after: 100 } } };
  return Packer.toBuffer(
    new Document({ title, styles: { default: { document: text } }, sections: [{ children }] }),
  );
}
