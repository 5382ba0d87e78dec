/** What this software does with members' data. The app shows it, and the server serves it at /privacy. */
export const PRIVACY_NOTICE = {
  en: {
    title: 'Privacy notice',
    introduction:
      'Chalkbridge keeps what you give it on its operator’s server, and uses it only to run this community. It has no advertising, no analytics and no trackers.',
    sections: [
      {
        heading: 'What is kept',
        text: 'Your e-mail address, a hash of your password, your app language, time zone and notification choices; your profile; what you post, upload and send; and your votes, ratings, saved items, downloads, follows, connections, blocks, registrations, applications, job alerts and reports. So is what moderators have done about your account or content. If your phone gives the app a notification token, that is kept until you sign out.',
      },
      {
        heading: 'Who sees your profile and posts',
        text: 'Only signed-in members, but anyone can sign up. Your e-mail address is never shown to them. If you limit your profile to connections, others see your name, photo and languages, and what you post or share. If your profile is reported, moderators see its text and photo. A link to a file works for whoever has it, for up to an hour. A certificate’s check page shows your name and the workshop to anyone who has its link.',
      },
      {
        heading: 'Messages, applications and workshops',
        text: 'A conversation is for its two members, who see when a message is delivered and read. If one of them reports a message, moderators see that message alone. Applying shows your full profile, note and resume to that organisation, which can keep a private note about you. A host sees who has registered. Messages are not end-to-end encrypted: whoever runs the server can read its database.',
      },
      {
        heading: 'Photos and files',
        text: 'Location and camera details are removed from photos, and location tags from videos. Documents are stored as you send them, including any author’s name inside.',
      },
      {
        heading: 'On your device',
        text: 'The app keeps your sign-in, your settings, a copy of recent lists and conversations, your drafts, unsent messages and the files in its Downloads. Signing out clears all but the settings. In a browser it sets one cookie, which keeps you signed in.',
      },
      {
        heading: 'Other services',
        text: 'E-mail to you passes through the operator’s mail provider. A workshop’s page, or a link in a post, belongs to another site with its own rules, and opens only when you ask.',
      },
      {
        heading: 'Technical records',
        text: 'The server logs which kind of request was made and how it ended, without your messages, search words or network address. To limit password guessing and mass sign-ups, it counts attempts by network address and forgets them within three hours. The operator may keep backups and network logs of its own: ask at the address below.',
      },
      {
        heading: 'Taking your data, and leaving',
        text: 'In Settings you can download your data or delete your account, even while suspended. Deleting removes your profile, resources, comments, collections, files, sent messages, applications, certificates, ratings and votes. Forum posts stay as “Deleted member”, without their pictures and voice clips, unless you choose to erase them too. Workshops and jobs that others took part in stay in their records, without your name. Others keep the messages that they wrote to you, and whatever they have downloaded. If something of yours has been reported, moderators keep a copy of its text until the report is settled.',
      },
    ],
    contact: {
      heading: 'Contact',
      text: 'For any question about your data, write to the operator:',
    },
  },
  vi: {
    title: 'Thông báo về quyền riêng tư',
    introduction:
      'Chalkbridge lưu thông tin bạn cung cấp trên máy chủ của đơn vị vận hành và chỉ dùng để duy trì cộng đồng này. Ứng dụng không có quảng cáo, không phân tích hành vi và không có công cụ theo dõi.',
    sections: [
      {
        heading: 'Những gì được lưu',
        text: 'Địa chỉ email, bản băm của mật khẩu, ngôn ngữ ứng dụng, múi giờ và lựa chọn thông báo; hồ sơ của bạn; nội dung bạn đăng, tải lên và gửi đi; cùng các lượt bình chọn, đánh giá, mục đã lưu, lượt tải về, mục đang theo dõi, kết nối, danh sách chặn, đăng ký tập huấn, đơn ứng tuyển, đăng ký nhận tin việc làm và báo cáo. Quyết định của kiểm duyệt viên đối với tài khoản hoặc nội dung của bạn cũng được lưu. Nếu điện thoại cấp mã nhận thông báo, mã đó được lưu đến khi bạn đăng xuất.',
      },
      {
        heading: 'Ai xem được hồ sơ và bài đăng',
        text: 'Chỉ thành viên đã đăng nhập, nhưng ai cũng có thể đăng ký. Họ không bao giờ thấy địa chỉ email của bạn. Nếu bạn chỉ mở hồ sơ cho người đã kết nối, người khác sẽ thấy tên, ảnh, ngôn ngữ và những gì bạn đăng hoặc chia sẻ. Nếu hồ sơ bị báo cáo, kiểm duyệt viên sẽ thấy phần chữ và ảnh trong đó. Ai có liên kết tới một tệp đều mở được tệp đó trong tối đa một giờ. Trang xác thực chứng nhận hiển thị tên bạn và tên buổi tập huấn cho bất kỳ ai có liên kết.',
      },
      {
        heading: 'Tin nhắn, ứng tuyển và tập huấn',
        text: 'Cuộc trò chuyện chỉ dành cho hai thành viên; cả hai biết khi tin nhắn đã đến và đã được đọc. Nếu một người báo cáo tin nhắn, kiểm duyệt viên chỉ thấy đúng tin nhắn đó. Khi bạn ứng tuyển, tổ chức đó xem được toàn bộ hồ sơ, thư ứng tuyển và CV của bạn, đồng thời có thể lưu ghi chú nội bộ về bạn. Bên tổ chức buổi tập huấn biết ai đã đăng ký. Tin nhắn không được mã hóa đầu cuối: người quản trị máy chủ có thể đọc cơ sở dữ liệu.',
      },
      {
        heading: 'Ảnh và tệp',
        text: 'Vị trí và thông tin máy ảnh được xóa khỏi ảnh; thẻ vị trí được xóa khỏi video. Tài liệu được lưu nguyên như bạn gửi, kể cả tên tác giả ghi bên trong.',
      },
      {
        heading: 'Trên thiết bị của bạn',
        text: 'Ứng dụng lưu phiên đăng nhập, cài đặt, bản sao các danh sách và cuộc trò chuyện gần đây, bản nháp, tin nhắn chưa gửi và các tệp giữ trong ứng dụng để dùng khi không có mạng. Khi bạn đăng xuất, tất cả sẽ bị xóa, trừ cài đặt. Trên trình duyệt, ứng dụng chỉ dùng một cookie để giữ đăng nhập.',
      },
      {
        heading: 'Dịch vụ khác',
        text: 'Email gửi cho bạn đi qua nhà cung cấp thư của đơn vị vận hành. Phòng học trực tuyến hoặc liên kết trong bài đăng thuộc về trang web khác, có quy định riêng, và chỉ mở khi bạn bấm vào.',
      },
      {
        heading: 'Nhật ký kỹ thuật',
        text: 'Máy chủ ghi lại loại yêu cầu và kết quả, không ghi tin nhắn, từ khóa tìm kiếm hay địa chỉ mạng của bạn. Để hạn chế dò mật khẩu và đăng ký hàng loạt, máy chủ đếm số lần thử theo địa chỉ mạng và xóa trong vòng ba giờ. Đơn vị vận hành có thể giữ bản sao lưu và nhật ký mạng riêng: hãy hỏi theo địa chỉ bên dưới.',
      },
      {
        heading: 'Tải dữ liệu và rời đi',
        text: 'Trong Cài đặt, bạn có thể tải dữ liệu về hoặc xóa tài khoản, kể cả khi đang bị tạm khóa. Khi xóa tài khoản, hồ sơ, tài liệu, nhận xét, bộ tài liệu, tệp, tin nhắn đã gửi, đơn ứng tuyển, chứng nhận, đánh giá và bình chọn của bạn đều bị xóa. Bài trên diễn đàn vẫn còn dưới tên “Thành viên đã xóa” nhưng không còn ảnh và bản ghi âm, trừ khi bạn chọn xóa luôn. Buổi tập huấn và tin tuyển dụng đã có người tham gia vẫn nằm trong lịch sử của họ, nhưng không còn tên bạn. Người khác vẫn giữ tin nhắn họ đã viết cho bạn và những gì họ đã tải về. Nếu nội dung của bạn đang bị báo cáo, kiểm duyệt viên giữ bản sao phần chữ đến khi xử lý xong.',
      },
    ],
    contact: {
      heading: 'Liên hệ',
      text: 'Mọi thắc mắc về dữ liệu của bạn, xin gửi đến đơn vị vận hành:',
    },
  },
};
