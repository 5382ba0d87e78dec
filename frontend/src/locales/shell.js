export const en = {
  shell: {
    myProfile: 'My profile',
    notFound: 'Page not found',
    nothingHere: 'There is nothing at this address. The link may be incomplete or out of date.',
    backToApp: 'Back to Chalkbridge',
  },
  home: {
    title: 'Home',
    greetings: { morning: 'Good morning,', afternoon: 'Good afternoon,', evening: 'Good evening,' },
    yourLanguages: 'Your languages: {{languages}}',
    threads: 'Recent threads',
    resources: 'New resources',
    empty: 'Nothing in your languages yet. Add the others that you teach or study to see more.',
    completeProfile: 'Complete your profile',
  },
  notifications: {
    title: 'Notifications',
    bell: 'Notifications, {{unread}} unread',
    all: 'All',
    unread: 'Unread',
    noneUnread: 'You have read all your notifications.',
    showAll: 'Show all',
    markAllRead: 'Mark all as read',
    empty: 'Nothing yet. When a colleague answers you, it shows here.',
    visitForum: 'Go to the forum',
    otherKind: 'You have a new notification',
    kinds: { reply: '{{name}} replied to your thread' },
  },
};

export const vi = {
  shell: {
    myProfile: 'Hồ sơ của tôi',
    notFound: 'Không tìm thấy trang',
    nothingHere: 'Không có trang nào ở địa chỉ này. Có thể liên kết bị thiếu hoặc đã cũ.',
    backToApp: 'Về Chalkbridge',
  },
  home: {
    title: 'Trang chủ',
    greetings: {
      morning: 'Chào buổi sáng,',
      afternoon: 'Chào buổi chiều,',
      evening: 'Chào buổi tối,',
    },
    yourLanguages: 'Ngôn ngữ của bạn: {{languages}}',
    threads: 'Bài viết mới',
    resources: 'Tài liệu mới',
    empty:
      'Chưa có nội dung nào cho ngôn ngữ của bạn. Hãy thêm các ngôn ngữ khác bạn đang dạy hoặc học.',
    completeProfile: 'Hoàn thiện hồ sơ',
  },
  notifications: {
    title: 'Thông báo',
    bell: 'Thông báo, {{unread}} chưa đọc',
    all: 'Tất cả',
    unread: 'Chưa đọc',
    noneUnread: 'Bạn đã đọc hết thông báo.',
    showAll: 'Xem tất cả',
    markAllRead: 'Đánh dấu tất cả đã đọc',
    empty: 'Chưa có thông báo. Khi đồng nghiệp trả lời, bạn sẽ thấy ở đây.',
    visitForum: 'Vào diễn đàn',
    otherKind: 'Bạn có thông báo mới',
    kinds: { reply: '{{name}} đã trả lời bài của bạn' },
  },
};
