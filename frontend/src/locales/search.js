export const en = {
  search: {
    title: 'Search',
    everything: 'Search Chalkbridge',
    hint: 'Find threads, people, jobs and the words inside shared files, in any language. Accents are optional.',
    nothing: 'Nothing matches “{{q}}”. Try fewer or other words.',
    widen: 'Search everything',
    kind: 'What to search',
    kinds: {
      all: 'All',
      resources: 'Resources',
      threads: 'Threads',
      people: 'People',
      jobs: 'Jobs',
      workshops: 'Workshops',
      news: 'News & Events',
    },
  },
};

export const vi = {
  search: {
    title: 'Tìm kiếm',
    everything: 'Tìm trên Chalkbridge',
    hint: 'Tìm bài viết, đồng nghiệp, việc làm và cả nội dung bên trong tài liệu, bằng bất kỳ ngôn ngữ nào. Gõ không dấu cũng được.',
    nothing: 'Không có kết quả cho “{{q}}”. Hãy thử bớt từ hoặc dùng từ khác.',
    widen: 'Tìm trong tất cả',
    kind: 'Phạm vi tìm kiếm',
    kinds: {
      all: 'Tất cả',
      resources: 'Tài liệu',
      threads: 'Bài viết',
      people: 'Thành viên',
      jobs: 'Việc làm',
      workshops: 'Tập huấn',
      news: 'Tin tức & Sự kiện',
    },
  },
};
