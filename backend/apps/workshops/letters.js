const MINUTES = { en: 'min', vi: 'phút' };

/** Mail gets forwarded, so it leads to the workshop in the app and never carries the join link. */
function letter(wordings) {
  const writer =
    (locale, [heading, news, nextStep]) =>
    ({ refId, title, startsAt, durationMin }, { localTime, appLink }) => ({
      subject: `${heading}: ${title}`,
      paragraphs: [
        news,
        `${title}\n${localTime(startsAt)} (${durationMin} ${MINUTES[locale]})`,
        `${nextStep}\n${appLink(`workshops/${refId}`)}`,
      ],
    });
  return { en: writer('en', wordings.en), vi: writer('vi', wordings.vi) };
}

export const LETTERS = {
  reminder: letter({
    en: ['Reminder', 'Your workshop is coming up.', 'Join from here:'],
    vi: ['Nhắc lịch', 'Buổi tập huấn của bạn sắp diễn ra.', 'Vào phòng học tại đây:'],
  }),
  moved: letter({
    en: [
      'New time',
      'The host has changed the time of this workshop.',
      'Update your calendar, or give up your seat, here:',
    ],
    vi: [
      'Đổi lịch',
      'Bên tổ chức đã đổi thời gian của buổi tập huấn này.',
      'Cập nhật lịch hoặc hủy đăng ký tại đây:',
    ],
  }),
  seat: letter({
    en: [
      'You have a seat',
      'A seat came free and you were next in line, so you are now registered.',
      'Join, or pass the seat on, here:',
    ],
    vi: [
      'Bạn đã có chỗ',
      'Vừa có chỗ trống và đã đến lượt bạn, nên bạn đã được đăng ký.',
      'Vào phòng học hoặc nhường chỗ tại đây:',
    ],
  }),
  cancelled: letter({
    en: ['Cancelled', 'This workshop will not take place.', 'Details:'],
    vi: ['Đã hủy', 'Buổi tập huấn này sẽ không diễn ra.', 'Xem chi tiết:'],
  }),
  certificate: letter({
    en: [
      'Your certificate',
      'The host has confirmed that you attended.',
      'Download your certificate here:',
    ],
    vi: [
      'Giấy chứng nhận của bạn',
      'Bên tổ chức đã xác nhận bạn có tham dự.',
      'Tải giấy chứng nhận tại đây:',
    ],
  }),
};
