import { stringify } from 'csv-stringify/sync';
import { appLink } from '../../platform/appLink.js';

const WORDS = {
  en: {
    headings: [
      'Name',
      'Status',
      'Applied',
      'Role',
      'Country',
      'Languages',
      'Cover note',
      'Private note',
      'Application',
    ],
    submitted: 'New',
    viewed: 'Viewed',
    shortlisted: 'Shortlisted',
    hired: 'Hired',
    rejected: 'Not selected',
    withdrawn: 'Withdrawn',
    teacher: 'Teacher',
    student: 'Pedagogy student',
    enthusiast: 'Enthusiast',
  },
  vi: {
    headings: [
      'Họ tên',
      'Trạng thái',
      'Ngày nộp',
      'Vai trò',
      'Quốc gia',
      'Ngôn ngữ',
      'Thư ứng tuyển',
      'Ghi chú nội bộ',
      'Đơn ứng tuyển',
    ],
    submitted: 'Mới',
    viewed: 'Đã xem',
    shortlisted: 'Vào vòng trong',
    hired: 'Trúng tuyển',
    rejected: 'Chưa phù hợp',
    withdrawn: 'Đã rút đơn',
    teacher: 'Giáo viên',
    student: 'Sinh viên sư phạm',
    enthusiast: 'Người yêu ngoại ngữ',
  },
};

// A tab keeps a spreadsheet from reading the text as a formula and, unlike an apostrophe, does not show.
const asText = (text) => text.replace(/^(?=[=+\-@＝＋－＠])/, '\t');

export function writeApplicantSheet(applications, { locale, timeZone, publicUrl }) {
  const words = WORDS[locale];
  const countries = new Intl.DisplayNames(locale, { type: 'region' });
  const languages = new Intl.DisplayNames(locale, { type: 'language' });
  // Swedish gives YYYY-MM-DD HH:mm, which a spreadsheet in any region reads as a time.
  const times = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });

  const rows = applications.map(({ id, applicant, status, createdAt, coverNote, note }) => [
    applicant.displayName,
    words[status],
    times.format(new Date(createdAt)),
    words[applicant.accountType],
    applicant.country && countries.of(applicant.country),
    applicant.languages.map((code) => languages.of(code)).join(', '),
    coverNote,
    note,
    appLink({ publicUrl }, `applications/${id}`),
  ]);
  // Without the byte order mark, Excel reads Vietnamese in the computer's legacy encoding.
  return stringify([words.headings, ...rows], {
    bom: true,
    quoted: true,
    record_delimiter: 'windows',
    cast: { string: asText },
  });
}
