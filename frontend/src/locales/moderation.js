export const en = {
  report: { action: 'Report' },
  moderation: {
    hiddenMeaning: 'Only its author and moderators can see it.',
    verified: 'Verified organisation',
    actions: { verify: 'Mark as verified', unverify: 'Remove the verified mark' },
    done: { verify: 'Marked as verified.', unverify: 'The verified mark is removed.' },
  },
};

export const vi = {
  report: { action: 'Báo cáo' },
  moderation: {
    hiddenMeaning: 'Chỉ tác giả và kiểm duyệt viên xem được.',
    verified: 'Tổ chức đã xác minh',
    actions: { verify: 'Đánh dấu đã xác minh', unverify: 'Gỡ dấu xác minh' },
    done: { verify: 'Đã đánh dấu xác minh.', unverify: 'Đã gỡ dấu xác minh.' },
  },
};
