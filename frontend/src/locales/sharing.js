export const en = {
  sharing: {
    send: 'Send to a colleague',
    copyLink: 'Copy link',
    copied: 'Link copied.',
    notCopied: 'The link could not be copied. Copy it from the address bar.',
    open: 'Open to see it',
    kinds: { resource: 'Resource', thread: 'Thread', job: 'Job', workshop: 'Workshop' },
    gone: {
      resource: 'This resource is no longer available.',
      thread: 'This thread is no longer available.',
      job: 'This job is no longer available.',
      workshop: 'This workshop is no longer available.',
    },
  },
};

export const vi = {
  sharing: {
    send: 'Gửi cho đồng nghiệp',
    copyLink: 'Sao chép liên kết',
    copied: 'Đã sao chép liên kết.',
    notCopied: 'Không sao chép được. Hãy chép liên kết từ thanh địa chỉ.',
    open: 'Mở để xem',
    kinds: {
      resource: 'Tài liệu',
      thread: 'Bài viết',
      job: 'Tin tuyển dụng',
      workshop: 'Buổi tập huấn',
    },
    gone: {
      resource: 'Tài liệu này không còn nữa.',
      thread: 'Bài viết này không còn nữa.',
      job: 'Tin tuyển dụng này không còn nữa.',
      workshop: 'Buổi tập huấn này không còn nữa.',
    },
  },
};
