export const en = {
  privacy: { title: 'Your data', notice: 'Privacy notice' },
  archive: {
    title: 'Download my data',
    intro: 'One zip file with a copy of what you have put on Chalkbridge.',
    profile: 'Your account, profile, connections and activity.',
    writing: 'Your posts and the messages you sent.',
    files_one: 'The file you uploaded ({{size}}).',
    files_other: 'The {{count}} files you uploaded ({{size}}).',
    keepSafe: 'It holds private things, so do not leave it on a shared computer.',
  },
  deletion: {
    title: 'Delete account',
    removed:
      'Your profile, resources, files, sent messages, applications, certificates, ratings and votes are removed for good.',
    cancelled: 'Any workshop you host is cancelled, and any job you posted is closed.',
    kept: 'Your forum posts stay under the name “Deleted member”, unless you erase them too.',
    downloadFirst: 'Download my data first',
    erasePosts: 'Also erase my posts',
    submit: 'Delete my account',
    question: 'Delete your account?',
    warning: 'The account {{email}} will be deleted now. This cannot be undone.',
    confirm: 'Delete for good',
    done: 'Your account has been deleted.',
  },
};

export const vi = {
  privacy: { title: 'Dữ liệu của bạn', notice: 'Quyền riêng tư' },
  archive: {
    title: 'Tải dữ liệu của tôi',
    intro: 'Một tệp zip chứa bản sao những gì bạn đã đưa lên Chalkbridge.',
    profile: 'Tài khoản, hồ sơ, các kết nối và hoạt động của bạn.',
    writing: 'Bài viết và tin nhắn bạn đã gửi.',
    files_other: '{{count}} tệp bạn đã tải lên ({{size}}).',
    keepSafe: 'Tệp có thông tin riêng tư, đừng để lại trên máy tính dùng chung.',
  },
  deletion: {
    title: 'Xóa tài khoản',
    removed:
      'Hồ sơ, tài liệu, tệp, tin nhắn đã gửi, đơn ứng tuyển, chứng nhận, đánh giá và bình chọn của bạn sẽ bị xóa vĩnh viễn.',
    cancelled: 'Buổi tập huấn bạn tổ chức sẽ bị hủy, tin tuyển dụng bạn đăng (nếu có) sẽ bị đóng.',
    kept: 'Bài trên diễn đàn vẫn còn dưới tên “Thành viên đã xóa”, trừ khi bạn chọn xóa luôn.',
    downloadFirst: 'Tải dữ liệu về trước',
    erasePosts: 'Xóa luôn các bài viết của tôi',
    submit: 'Xóa tài khoản của tôi',
    question: 'Xóa tài khoản của bạn?',
    warning: 'Tài khoản {{email}} sẽ bị xóa ngay và không thể khôi phục.',
    confirm: 'Xóa vĩnh viễn',
    done: 'Tài khoản của bạn đã được xóa.',
  },
};
