export const en = {
  report: {
    action: 'Report',
    title: 'Report to moderators',
    intro: 'A moderator will look at it. Only moderators see who sent a report.',
    onlyThisMessage: 'They will see this one message, never the conversation.',
    whatIsWrong: 'What is wrong?',
    reasons: {
      spam: 'Spam',
      abuse: 'Harassment or hate',
      scam: 'Scam',
      copyright: 'Copyright',
      learners: 'Exposes learners',
      impersonation: 'False identity',
    },
    reasonHint: 'Choose above, write here, or both.',
    send: 'Send report',
    sent: 'Thank you. The moderators have your report.',
  },
  suspension: {
    title: 'Suspended',
    until: 'You can read, but not post, until {{end}}.',
    noEnd: 'You can read, but not post, until a moderator lifts this.',
    reason: 'Reason: {{reason}}',
    contact: 'To ask or appeal, write to {{contactEmail}}',
  },
  notifications: {
    kinds: {
      report: 'A member has sent a report',
      moderation_hide: 'A moderator hid something of yours',
      moderation_restore: 'A moderator restored something of yours',
      moderation_suspend: 'A moderator suspended your account',
      moderation_lift: 'Your suspension is lifted. You can post again',
      moderation_verify: 'Your organisation is now verified',
      moderation_unverify: 'Your organisation’s verified mark was removed',
    },
  },
};

export const vi = {
  report: {
    action: 'Báo cáo',
    title: 'Báo cáo vi phạm',
    intro: 'Kiểm duyệt viên sẽ xem xét. Chỉ kiểm duyệt viên biết ai đã gửi báo cáo.',
    onlyThisMessage: 'Họ chỉ thấy tin nhắn này, không thấy cả cuộc trò chuyện.',
    whatIsWrong: 'Có vấn đề gì?',
    reasons: {
      spam: 'Tin rác',
      abuse: 'Quấy rối, thù ghét',
      scam: 'Lừa đảo',
      copyright: 'Vi phạm bản quyền',
      learners: 'Lộ thông tin người học',
      impersonation: 'Mạo danh',
    },
    reasonHint: 'Chọn ở trên, viết vào đây, hoặc cả hai.',
    send: 'Gửi báo cáo',
    sent: 'Cảm ơn bạn. Kiểm duyệt viên đã nhận được báo cáo.',
  },
  suspension: {
    title: 'Đang bị tạm khóa',
    until: 'Bạn vẫn đọc được nhưng không thể đăng cho đến {{end}}.',
    noEnd: 'Bạn vẫn đọc được nhưng không thể đăng cho đến khi được mở khóa.',
    reason: 'Lý do: {{reason}}',
    contact: 'Để hỏi hoặc khiếu nại, hãy gửi email đến {{contactEmail}}',
  },
  notifications: {
    kinds: {
      report: 'Có báo cáo mới từ thành viên',
      moderation_hide: 'Kiểm duyệt viên đã ẩn một nội dung của bạn',
      moderation_restore: 'Kiểm duyệt viên đã khôi phục một nội dung của bạn',
      moderation_suspend: 'Kiểm duyệt viên đã tạm khóa tài khoản của bạn',
      moderation_lift: 'Tài khoản đã được mở khóa. Bạn có thể đăng bài trở lại',
      moderation_verify: 'Tổ chức của bạn đã được xác minh',
      moderation_unverify: 'Tổ chức của bạn đã bị gỡ dấu xác minh',
    },
  },
};
