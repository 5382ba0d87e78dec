export const en = {
  notifications: {
    toggles: {
      replies: 'Replies to my threads',
      mentions: 'Mentions',
      followedThreads: 'Threads I follow',
      connections: 'Connection requests',
      messages: 'Messages',
      workshops: 'Workshops',
      applications: 'Job applications',
      jobAlerts: 'Job alerts',
      resourceComments: 'Comments on my resources',
      events: 'My events',
      moderation: 'Reports and submitted events',
    },
    mail: 'Also by e-mail',
    mailHint:
      'Only what cannot wait, such as a request, a reminder, or a message or job news still unread after 15 minutes.',
    mailNeedsAddress: 'Confirm your e-mail address to receive these.',
    onThisPhone: 'Permission on this phone',
    onThisPhoneHint: 'Even without it, everything is listed under the bell.',
  },
};

export const vi = {
  notifications: {
    toggles: {
      replies: 'Trả lời bài của tôi',
      mentions: 'Khi được nhắc tên',
      followedThreads: 'Bài viết tôi theo dõi',
      connections: 'Lời mời kết nối',
      messages: 'Tin nhắn',
      workshops: 'Tập huấn',
      applications: 'Đơn ứng tuyển',
      jobAlerts: 'Việc làm mới phù hợp',
      resourceComments: 'Nhận xét về tài liệu của tôi',
      events: 'Sự kiện của tôi',
      moderation: 'Báo cáo và sự kiện chờ duyệt',
    },
    mail: 'Gửi cả qua email',
    mailHint:
      'Chỉ những việc cần biết sớm, như lời mời, nhắc lịch, tin nhắn hoặc tin việc làm chưa đọc sau 15 phút.',
    mailNeedsAddress: 'Hãy xác nhận địa chỉ email để nhận các thông báo này.',
    onThisPhone: 'Quyền thông báo trên máy này',
    onThisPhoneHint: 'Dù không cấp quyền, bạn vẫn xem được mọi thông báo ở biểu tượng chuông.',
  },
};
