export const en = {
  voice: {
    clip: 'Voice clip',
    record: 'Record a voice clip',
    opening: 'Opening the microphone',
    recording: 'Recording',
    stop: 'Stop',
    stopRecording: 'Stop recording',
    discard: 'Discard the voice clip',
    discardQuestion: 'Discard this voice clip?',
    discardWarning: 'What you recorded will be lost.',
    confirmDiscard: 'Discard',
    waiting: 'You can send this clip when you are back online.',
    play: 'Play the voice clip',
    pause: 'Pause the voice clip',
    position: 'Position in the voice clip',
    reached: '{{reached}} of {{whole}}',
    slow: '0.75×',
    playSlowly: 'Play at 0.75× speed',
    cannotPlay: 'This device cannot play the clip. Download it to listen in another app.',
  },
  errors: {
    microphone_denied:
      'Chalkbridge has no access to your microphone. Allow it in Settings to record your voice.',
    microphone_blocked:
      'Your browser is blocking the microphone. Open the site settings beside the address bar, allow the microphone, and try again.',
    microphone_needs_https: 'Browsers only allow recording on a secure (https) address.',
    microphone_unavailable:
      'The microphone could not be used. Check that one is connected and that no other app is using it.',
    recording_gone: 'The clip in this draft is no longer on this device. Record it again.',
    recording_unfinished: 'Stop the recording and let it upload first, or discard it.',
  },
};

export const vi = {
  voice: {
    clip: 'Bản ghi âm',
    record: 'Ghi âm',
    opening: 'Đang mở micrô',
    recording: 'Đang ghi âm',
    stop: 'Dừng',
    stopRecording: 'Dừng ghi âm',
    discard: 'Xóa bản ghi âm',
    discardQuestion: 'Xóa bản ghi âm này?',
    discardWarning: 'Nội dung bạn đã ghi sẽ bị mất.',
    confirmDiscard: 'Xóa',
    waiting: 'Bạn có thể gửi bản ghi âm này khi có mạng trở lại.',
    play: 'Nghe bản ghi âm',
    pause: 'Tạm dừng bản ghi âm',
    position: 'Vị trí trong bản ghi âm',
    reached: '{{reached}} trên {{whole}}',
    slow: '0,75×',
    playSlowly: 'Nghe chậm 0,75×',
    cannotPlay: 'Thiết bị này không phát được bản ghi âm. Hãy tải về để nghe bằng ứng dụng khác.',
  },
  errors: {
    microphone_denied:
      'Chalkbridge chưa có quyền dùng micrô. Hãy cấp quyền trong Cài đặt để ghi âm.',
    microphone_blocked:
      'Trình duyệt đang chặn micrô. Hãy mở cài đặt trang web cạnh thanh địa chỉ, cho phép micrô rồi thử lại.',
    microphone_needs_https: 'Trình duyệt chỉ cho ghi âm ở địa chỉ bảo mật (https).',
    microphone_unavailable:
      'Không dùng được micrô. Hãy kiểm tra xem micrô đã kết nối chưa và có ứng dụng nào đang dùng không.',
    recording_gone: 'Bản ghi âm trong bản nháp này không còn trên thiết bị. Hãy ghi âm lại.',
    recording_unfinished: 'Hãy dừng ghi âm và chờ tải lên xong, hoặc xóa bản ghi âm.',
  },
};
