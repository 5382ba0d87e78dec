/** What a member accepts by signing up. The app shows it, and the server serves it at /terms. */
export const COMMUNITY_RULES = {
  en: {
    title: 'Community rules',
    introduction:
      'Chalkbridge is a staff room for people who teach languages. By creating an account you agree to these rules.',
    rules: [
      {
        heading: 'Treat members as colleagues',
        text: 'Disagree with ideas, not with people. Harassment, hate, threats and sexual content have no place here.',
      },
      {
        heading: 'Be who you say you are',
        text: 'Give your own name and your real qualifications. Speak for a school or a centre only if it has asked you to.',
      },
      {
        heading: 'Share only what is yours to share',
        text: 'Upload your own work, or work whose licence allows it, and name the source. Do not upload scanned textbooks, paid courses or leaked exam papers.',
      },
      {
        heading: 'Protect your learners',
        text: 'Remove learners’ names, faces, marks and contact details, unless they have agreed. For a child, a parent or guardian must agree.',
      },
      {
        heading: 'Keep offers honest',
        text: 'Jobs and workshops must be real and truthfully described. Never ask an applicant for money. Do not send spam or anything unlawful.',
      },
      {
        heading: 'Your work stays yours',
        text: 'You allow Chalkbridge to store what you post and show it to members, who may download it for their own teaching. You can delete it at any time.',
      },
      {
        heading: 'Moderators keep these rules',
        text: 'Use Report to tell them of a problem. They may hide content that breaks the rules and suspend the account that posted it. A suspended member can still read.',
      },
    ],
  },
  vi: {
    title: 'Quy tắc cộng đồng',
    introduction:
      'Chalkbridge là phòng giáo viên chung của những người dạy ngoại ngữ. Khi tạo tài khoản, bạn đồng ý với các quy tắc sau.',
    rules: [
      {
        heading: 'Tôn trọng nhau như đồng nghiệp',
        text: 'Hãy tranh luận về ý kiến, đừng công kích cá nhân. Không quấy rối, thù ghét, đe dọa hay đăng nội dung khiêu dâm.',
      },
      {
        heading: 'Trung thực về bản thân',
        text: 'Hãy dùng tên thật và khai đúng bằng cấp. Chỉ đại diện cho trường hoặc trung tâm khi được nơi đó cho phép.',
      },
      {
        heading: 'Chỉ chia sẻ những gì bạn có quyền',
        text: 'Hãy đăng tài liệu do bạn soạn hoặc được phép chia sẻ, và ghi rõ nguồn. Không đăng bản scan giáo trình, khóa học trả phí hay đề thi bị lộ.',
      },
      {
        heading: 'Bảo vệ người học',
        text: 'Hãy xóa tên, hình ảnh, điểm số và thông tin liên lạc của người học, trừ khi họ đã đồng ý. Với trẻ em, cần có sự đồng ý của cha mẹ hoặc người giám hộ.',
      },
      {
        heading: 'Đăng tin đúng sự thật',
        text: 'Tin tuyển dụng và buổi tập huấn phải có thật và được mô tả chính xác. Tuyệt đối không thu tiền của ứng viên. Không gửi tin rác hay nội dung trái pháp luật.',
      },
      {
        heading: 'Tài liệu của bạn vẫn thuộc về bạn',
        text: 'Bạn cho phép Chalkbridge lưu và hiển thị nội dung bạn đăng; thành viên khác có thể tải về để dạy học. Bạn có thể xóa nội dung đó bất cứ lúc nào.',
      },
      {
        heading: 'Kiểm duyệt viên giữ gìn quy tắc',
        text: 'Khi thấy vi phạm, hãy bấm Báo cáo. Kiểm duyệt viên có thể ẩn nội dung vi phạm và tạm khóa tài khoản đã đăng. Thành viên bị tạm khóa vẫn có thể đọc.',
      },
    ],
  },
};
