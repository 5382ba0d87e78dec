export const UNSUBSCRIBE_QUESTION = {
  en: {
    title: 'Stop notification e-mails?',
    sections: [
      {
        text: 'We will stop e-mailing you about requests, unread messages, workshops and everything else under the bell. You will still see it all in the app.',
      },
    ],
    button: 'Unsubscribe',
  },
  vi: {
    title: 'Ngừng nhận email thông báo?',
    sections: [
      {
        text: 'Chúng tôi sẽ ngừng gửi email về lời mời kết nối, tin nhắn chưa đọc, buổi tập huấn và các thông báo khác. Bạn vẫn xem được tất cả trong ứng dụng.',
      },
    ],
    button: 'Ngừng nhận email',
  },
};

export const UNSUBSCRIBED = {
  en: {
    title: 'You are unsubscribed',
    sections: [
      {
        text: 'From now on we will e-mail you only about your account, such as a password reset. You can turn notification e-mails back on in Settings.',
      },
    ],
  },
  vi: {
    title: 'Bạn đã ngừng nhận email thông báo',
    sections: [
      {
        text: 'Từ nay chúng tôi chỉ gửi email về tài khoản của bạn, chẳng hạn khi đặt lại mật khẩu. Bạn có thể bật lại email thông báo trong Cài đặt.',
      },
    ],
  },
};
