import { firstCharacters } from '@chalkbridge/rules/fields';
import { withoutMarks } from '../../platform/mentionMarks.js';
import { plainTextOf } from '../../platform/richText.js';
import { presentBody } from '../forum/index.js';

const OPENING_LENGTH = 400;

function openingOf(text, bodyHtml) {
  if (bodyHtml?.length <= OPENING_LENGTH) return null;
  const whole = bodyHtml ? withoutMarks(plainTextOf(bodyHtml)) : (text ?? '');
  const opening = firstCharacters(whole, OPENING_LENGTH);
  return opening === whole ? null : `${opening}…`;
}

export function createModerationPresenter({ profiles: { presentPerson }, files }) {
  function presentContent(content) {
    if (!content) return null;
    const { title, text, body_html: stored, parent_id: parentId, file } = content;
    const bodyHtml = stored && presentBody(files, { ...content, bodyHtml: stored });
    const lacksPicture = content.picture_keys?.some((key) => !content.storedFiles?.[key]);
    return {
      title,
      text,
      bodyHtml,
      opening: openingOf(text, bodyHtml),
      parentId: parentId?.toString() ?? null,
      isFileGone: Boolean(lacksPicture || (content.file_key && !file)),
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
