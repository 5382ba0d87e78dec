const withTimeAndPlace =
  (heading, sentence) =>
  ({ refId, title, eventStart, location }, { localTime, appLink }) => ({
    subject: `${heading}: ${title}`,
    paragraphs: [
      sentence,
      [title, localTime(eventStart), location].filter(Boolean).join('\n'),
      appLink(`news/${refId}`),
    ],
  });

const withReason =
  (heading, sentence) =>
  ({ refId, title, reason }, { appLink }) => ({
    subject: `${heading}: ${title}`,
    paragraphs: [sentence, reason, appLink(`news/${refId}`)],
  });

// The title is empty when the organiser's account was deleted.
const withWhatIsLeft =
  (subject, sentence) =>
  ({ title, eventStart }, { localTime }) => ({
    subject,
    paragraphs: [sentence, [title, localTime(eventStart)].filter(Boolean).join('\n')],
  });

export const LETTERS = {
  submitted: {
    en: withTimeAndPlace('To review', 'An organisation has submitted an event.'),
    vi: withTimeAndPlace('Chờ duyệt', 'Một tổ chức vừa gửi sự kiện để duyệt.'),
  },
  published: {
    en: withTimeAndPlace('Published', 'A moderator has published your event.'),
    vi: withTimeAndPlace('Đã đăng', 'Sự kiện của bạn đã được duyệt và đăng.'),
  },
  changed: {
    en: withTimeAndPlace('Changed', 'An event you follow has a new time or place.'),
    vi: withTimeAndPlace('Có thay đổi', 'Sự kiện bạn theo dõi đã đổi thời gian hoặc địa điểm.'),
  },
  reminder: {
    en: withTimeAndPlace('Coming up', 'An event you follow starts within a day.'),
    vi: withTimeAndPlace('Sắp diễn ra', 'Sự kiện bạn theo dõi sẽ bắt đầu trong vòng một ngày tới.'),
  },
  declined: {
    en: withReason(
      'Not published',
      'You can edit your event and submit it again. The moderator wrote:',
    ),
    vi: withReason(
      'Chưa được duyệt',
      'Bạn có thể sửa sự kiện rồi gửi lại. Kiểm duyệt viên cho biết:',
    ),
  },
  removed: {
    en: withWhatIsLeft(
      'An event you follow was taken down',
      'This event is no longer listed, and may have been cancelled:',
    ),
    vi: withWhatIsLeft(
      'Sự kiện bạn theo dõi đã bị gỡ',
      'Sự kiện này không còn được đăng và có thể đã bị hủy:',
    ),
  },
};
