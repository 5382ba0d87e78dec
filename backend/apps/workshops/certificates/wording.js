import { DELETED_MEMBER } from '@chalkbridge/rules/richText';
import { asHours } from '@chalkbridge/rules/workshops';

export const WORDING = {
  en: {
    formats: 'en-GB',
    heading: 'Certificate of Attendance',
    certifies: 'This is to certify that',
    attended: 'attended the online workshop',
    holder: 'Awarded to',
    workshop: 'Workshop',
    host: 'Hosted by',
    date: 'Date',
    duration: 'Training time',
    hours: (amount) => (amount === '1' ? '1 hour' : `${amount} hours`),
    scan: 'Scan to verify',
    genuine: 'This certificate is genuine',
    compare:
      'The host confirmed this attendance on Chalkbridge. The certificate you hold should match the details below.',
    unknown: 'No such certificate',
    unknownMeaning: 'The address may be mistyped, or the certificate may have been withdrawn.',
  },
  vi: {
    formats: 'vi-VN',
    heading: 'Giấy chứng nhận',
    subheading: 'Certificate of Attendance',
    certifies: 'Trân trọng chứng nhận',
    attended: 'đã tham dự buổi tập huấn trực tuyến',
    holder: 'Người được chứng nhận',
    workshop: 'Buổi tập huấn',
    host: 'Bên tổ chức',
    date: 'Ngày tổ chức',
    duration: 'Thời lượng',
    hours: (amount) => `${amount} giờ`,
    scan: 'Quét để xác thực',
    genuine: 'Giấy chứng nhận hợp lệ',
    compare:
      'Bên tổ chức đã xác nhận việc tham dự này trên Chalkbridge. Hãy đối chiếu giấy chứng nhận với các thông tin dưới đây.',
    unknown: 'Không tìm thấy giấy chứng nhận',
    unknownMeaning: 'Có thể địa chỉ bị gõ sai hoặc giấy chứng nhận đã bị thu hồi.',
  },
};

/** The sheet and its check page both say this, so that they can be compared word for word. */
export function describeCertificate(certificate, locale) {
  const { holderName, title, hostName, startsAt, timeZone, durationMin } = certificate;
  const words = WORDING[locale];
  return {
    holder: holderName,
    workshop: title,
    host: hostName ?? DELETED_MEMBER[locale],
    date: new Date(startsAt).toLocaleDateString(words.formats, { dateStyle: 'long', timeZone }),
    duration: words.hours(asHours(durationMin).toLocaleString(words.formats)),
  };
}

export function writeCheckPage(certificate, locale) {
  const words = WORDING[locale];
  if (!certificate) return { title: words.unknown, sections: [{ text: words.unknownMeaning }] };
  const facts = Object.entries(describeCertificate(certificate, locale));
  return {
    title: words.genuine,
    sections: [
      { text: words.compare },
      ...facts.map(([name, text]) => ({ heading: words[name], text })),
    ],
  };
}
