export const en = {
  downloads: {
    title: 'Downloads',
    summary_one:
      '{{count}} file, {{size}}. It opens with no signal, and is removed when you sign out.',
    summary_other:
      '{{count}} files, {{size}}. They open with no signal, and are removed when you sign out.',
    empty: 'Download a resource before class, and it opens here with no signal.',
    empty_web: 'Choose “Keep for offline use” on a resource, and it opens here with no signal.',
    kept: 'On this phone. It opens with no signal.',
    kept_web: 'In Downloads. It opens with no signal.',
    keep: 'Keep for offline use',
    open: 'Open',
    share: 'Share the file',
    showInLibrary: 'Show in the library',
    remove: 'Remove from this phone',
    remove_web: 'Remove from Downloads',
    noApp: 'This phone has no app for this type of file. Install one, or share the file.',
    notOpened: 'The file could not be opened. Remove it from Downloads and download it again.',
    removeQuestion: {
      title: 'Remove this download?',
      message: 'You will need to be online to open it again.',
      confirmLabel: 'Remove',
    },
    leaveQuestion: {
      title: 'Stop downloading?',
      message: 'Leaving this screen stops the download.',
      confirmLabel: 'Stop and leave',
      cancelLabel: 'Keep downloading',
    },
  },
};

export const vi = {
  downloads: {
    title: 'Đã tải về',
    summary: '{{count}} tệp, {{size}}. Mở được khi không có mạng và sẽ bị xóa khi bạn đăng xuất.',
    empty: 'Tải tài liệu về trước giờ lên lớp để mở được ở đây khi không có mạng.',
    empty_web: 'Hãy mở một tài liệu rồi chọn “Giữ để dùng khi không có mạng”.',
    kept: 'Đã có trên máy, mở được khi không có mạng.',
    kept_web: 'Đã có trong mục Đã tải về, mở được khi không có mạng.',
    keep: 'Giữ để dùng khi không có mạng',
    open: 'Mở',
    share: 'Gửi tệp',
    showInLibrary: 'Xem trong thư viện',
    remove: 'Xóa khỏi máy',
    remove_web: 'Xóa khỏi mục Đã tải về',
    noApp: 'Máy chưa có ứng dụng mở loại tệp này. Hãy cài thêm hoặc gửi tệp sang máy khác.',
    notOpened: 'Không mở được tệp. Hãy xóa tệp trong mục Đã tải về rồi tải lại.',
    removeQuestion: {
      title: 'Xóa tệp này khỏi máy?',
      message: 'Bạn sẽ cần có mạng để mở lại.',
      confirmLabel: 'Xóa',
    },
    leaveQuestion: {
      title: 'Dừng tải về?',
      message: 'Nếu bạn rời trang này, tệp sẽ ngừng tải về.',
      confirmLabel: 'Dừng và rời đi',
      cancelLabel: 'Tiếp tục tải',
    },
  },
};
