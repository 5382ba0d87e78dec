export const en = {
  previews: {
    title: 'Preview',
    open: {
      pdf_one: 'Read the whole page',
      pdf_other: 'Read {{count}} pages',
      pptx_one: 'See the slide',
      pptx_other: 'See {{count}} slides',
      docx: 'Read the document',
    },
    page: 'Page {{number}}',
    pageOf: 'Page {{number}} of {{total}}',
    slideOf: 'Slide {{number}} of {{total}}',
    blankSlide: 'This slide has no text or pictures to show.',
    picture: 'Picture',
    loadAgain: 'Not loaded. Try again',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    simplified: 'Text, tables and pictures only. Download the file to see its layout.',
    endsHere: 'The preview ends here. Download the file to read the rest.',
    play: 'Play video',
    none: {
      waiting: 'The preview is being made. The file can already be downloaded.',
      password:
        'There is no preview, because this file is locked with a password. You can still download it.',
      tooHeavy:
        'There is no preview, because this file is too complex to open here. You can still download it.',
      unreadable:
        'There is no preview, because this file could not be read and may be damaged. You can still download it.',
      empty:
        'There is no preview, because no text or pictures were found in this file. You can still download it.',
    },
  },
  errors: {
    cannot_play: 'This device cannot play this file. Download it and open it in another app.',
    playback_stopped: 'Playback stopped. Check your connection and try again.',
  },
};

export const vi = {
  previews: {
    title: 'Xem trước',
    open: {
      pdf_other: 'Đọc {{count}} trang',
      pptx_other: 'Xem {{count}} slide',
      docx: 'Đọc tài liệu',
    },
    page: 'Trang {{number}}',
    pageOf: 'Trang {{number}}/{{total}}',
    slideOf: 'Slide {{number}}/{{total}}',
    blankSlide: 'Slide này không có chữ hay ảnh để hiển thị.',
    picture: 'Ảnh',
    loadAgain: 'Chưa tải được. Thử lại',
    zoomIn: 'Phóng to',
    zoomOut: 'Thu nhỏ',
    simplified: 'Chỉ gồm chữ, bảng và ảnh. Hãy tải tệp về để xem đúng bố cục.',
    endsHere: 'Bản xem trước dừng ở đây. Hãy tải tệp về để đọc tiếp.',
    play: 'Phát video',
    none: {
      waiting: 'Đang tạo bản xem trước. Bạn có thể tải tệp về ngay.',
      password: 'Không có bản xem trước vì tệp này được khóa bằng mật khẩu. Bạn vẫn có thể tải về.',
      tooHeavy:
        'Không có bản xem trước vì tệp này quá phức tạp để mở tại đây. Bạn vẫn có thể tải về.',
      unreadable:
        'Không có bản xem trước vì không đọc được tệp này, có thể tệp đã bị hỏng. Bạn vẫn có thể tải về.',
      empty:
        'Không có bản xem trước vì không tìm thấy chữ hay ảnh trong tệp này. Bạn vẫn có thể tải về.',
    },
  },
  errors: {
    cannot_play: 'Thiết bị của bạn không phát được tệp này. Hãy tải về và mở bằng ứng dụng khác.',
    playback_stopped: 'Không phát tiếp được. Hãy kiểm tra mạng rồi thử lại.',
  },
};
