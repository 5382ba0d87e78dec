import { firstCharacters } from '@chalkbridge/rules/fields';
import { plainTextOf } from '../../platform/richText.js';

const OPENING_LENGTH = 400;

function openingOf(text, bodyHtml) {
  const whole = bodyHtml ? plainTextOf(bodyHtml) : (text ?? '');
  const opening = firstCharacters(whole, OPENING_LENGTH);
  return opening === whole ? null : `${opening}…`;
}

export function createModerationPresenter({ profiles: { presentPerson }, files }) {
  function presentContent(content) {
    if (!content) return null;
    const { title, text, body_html: bodyHtml, parent_id: parentId, file } = content;
    return {
      title,
      text,
      bodyHtml,
      opening: openingOf(text, bodyHtml),
      parentId: parentId?.toString() ?? null,
      isFileGone: Boolean(content.file_key) && !file,
      file: file && { ...file, url: files.linkTo(file.fileKey, { evenHidden: true }) },
    };
  }

  const presentQueued = (item) => ({
    ...item,
    author: presentPerson(item.author),
    content: presentContent(item.content),
    reports: item.reports.map((report) => ({
      ...report,
      reporter: presentPerson(report.reporter),
      createdAt: new Date(report.createdAt).toISOString(),
      content: presentContent(report.content),
    })),
  });

  const presentEntry = (entry) => ({
    ...entry,
    moderator: presentPerson(entry.moderator),
    member: presentPerson(entry.member),
    content: presentContent(entry.content),
  });

  return { presentQueued, presentEntry };
}
