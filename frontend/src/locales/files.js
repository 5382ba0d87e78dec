export const en = {
  files: {
    choose: 'Choose a file',
    change: 'Change',
    changeFile: 'Change the file {{name}}',
    uploading: 'Uploading',
    download: 'Download',
    downloading: 'Downloading',
    openSettings: 'Open Settings',
    accepts: {
      resource: 'PDF, DOCX or PPTX up to 25 MB. MP4 or MOV up to 200 MB.',
      resume: 'PDF or DOCX up to 25 MB.',
      photo: 'JPEG, PNG or WebP up to 25 MB.',
      picture: 'JPEG, PNG or WebP up to 25 MB.',
      voice: 'M4A, WebM or MP3 up to 25 MB.',
      attachment: 'A document, picture or voice clip up to 25 MB, or a video up to 200 MB.',
    },
  },
  errors: {
    file_required: 'Choose a file first.',
    file_empty: 'This file is empty. Choose another.',
    file_size_differs: 'The file changed while it was being sent. Choose it again.',
    file_unavailable: 'That file is no longer available. Add it again.',
    upload_incomplete: 'The file did not arrive in full. Try again.',
    upload_already_sent: 'That upload was interrupted. Try again.',
    upload_cancelled: 'The upload was cancelled. Nothing was shared.',
    file_too_large: 'This file is too large. The limit is 25 MB, or 200 MB for a video.',
    storage_full: 'This would take you past your 5 GB of storage. Delete some files first.',
    storage_needs_confirmation:
      'You can store 500 MB until you confirm your e-mail address. Confirm it in Settings for 5 GB.',
    file_type_not_allowed: 'This type of file cannot be used here.',
    legacy_office_file:
      'This is an old or password-protected Office file. Please save it as .docx or PDF (slides as .pptx), with no password.',
    heic_picture: 'This is a HEIC picture. Save it as JPEG and try again.',
    picture_unreadable: 'This picture is damaged or too big to open. Choose another.',
    video_unreadable: 'This video cannot be read. Export it again as MP4.',
    range_not_satisfiable: 'That part of the file does not exist.',
    photo_access_denied:
      'Chalkbridge has no access to your photos. Allow it in Settings to choose one.',
    file_access_denied:
      'Chalkbridge has no access to your files. Allow it in Settings to choose one.',
    file_not_opened: 'That file could not be opened. Save it on this device and choose it again.',
    download_failed: 'The download failed. Check your connection and free space, and try again.',
  },
};

export const vi = {
  files: {
    choose: 'Chọn tệp',
    change: 'Đổi tệp',
    changeFile: 'Đổi tệp {{name}}',
    uploading: 'Đang tải lên',
    download: 'Tải về',
    downloading: 'Đang tải về',
    openSettings: 'Mở Cài đặt',
    accepts: {
      resource: 'PDF, DOCX hoặc PPTX tối đa 25 MB. MP4 hoặc MOV tối đa 200 MB.',
      resume: 'PDF hoặc DOCX, tối đa 25 MB.',
      photo: 'JPEG, PNG hoặc WebP, tối đa 25 MB.',
      picture: 'JPEG, PNG hoặc WebP, tối đa 25 MB.',
      voice: 'M4A, WebM hoặc MP3, tối đa 25 MB.',
      attachment: 'Tài liệu, ảnh hoặc bản ghi âm tối đa 25 MB; video tối đa 200 MB.',
    },
  },
  errors: {
    file_required: 'Hãy chọn tệp trước.',
    file_empty: 'Tệp này trống. Hãy chọn tệp khác.',
    file_size_differs: 'Tệp đã thay đổi trong lúc gửi. Hãy chọn lại tệp.',
    file_unavailable: 'Tệp này không còn nữa. Hãy thêm lại.',
    upload_incomplete: 'Tệp chưa được gửi hết. Hãy thử lại.',
    upload_already_sent: 'Việc tải lên bị gián đoạn. Hãy thử lại.',
    upload_cancelled: 'Đã hủy tải lên. Tệp chưa được chia sẻ.',
    file_too_large: 'Tệp quá lớn. Dung lượng tối đa là 25 MB, riêng video là 200 MB.',
    storage_full: '5 GB lưu trữ của bạn không còn đủ chỗ cho tệp này. Hãy xóa bớt tệp cũ.',
    storage_needs_confirmation:
      'Khi chưa xác nhận email, bạn chỉ lưu được 500 MB. Hãy xác nhận trong Cài đặt để có 5 GB.',
    file_type_not_allowed: 'Không dùng được loại tệp này ở đây.',
    legacy_office_file:
      'Đây là tệp Office đời cũ hoặc có mật khẩu. Hãy lưu thành .docx hoặc PDF (bài trình chiếu thì .pptx) và bỏ mật khẩu.',
    heic_picture: 'Đây là ảnh HEIC. Hãy lưu thành JPEG rồi thử lại.',
    picture_unreadable: 'Ảnh bị hỏng hoặc quá lớn nên không mở được. Hãy chọn ảnh khác.',
    video_unreadable: 'Không đọc được video này. Hãy xuất lại thành MP4.',
    range_not_satisfiable: 'Tệp không có phần này.',
    photo_access_denied:
      'Chalkbridge chưa có quyền truy cập ảnh. Hãy cấp quyền trong Cài đặt để chọn ảnh.',
    file_access_denied:
      'Chalkbridge chưa có quyền truy cập tệp. Hãy cấp quyền trong Cài đặt để chọn tệp.',
    file_not_opened: 'Không mở được tệp. Hãy lưu tệp về máy rồi chọn lại.',
    download_failed: 'Không tải về được. Hãy kiểm tra mạng và dung lượng trống rồi thử lại.',
  },
};
