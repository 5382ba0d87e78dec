// The patterns are date-fns formats, and the weekdays start on Monday.
export const en = {
  calendar: {
    title: 'My calendar',
    monthPattern: 'MMMM yyyy',
    dayPattern: 'EEEE d MMMM',
    weekdays: 'Mon Tue Wed Thu Fri Sat Sun',
    previous: 'Previous month',
    next: 'Next month',
    today: 'Today',
    inMonth: 'In this month',
    wholeMonth: 'Whole month',
    legend: { workshop: 'My workshops', event: 'Events I follow' },
    counts: {
      workshop_one: '{{count}} workshop',
      workshop_other: '{{count}} workshops',
      event_one: '{{count}} event',
      event_other: '{{count}} events',
    },
    emptyMonth: 'Workshops you register for and events you follow will show here.',
    emptyDay: 'You have nothing on this day.',
    findWorkshop: 'Find a workshop',
  },
};

export const vi = {
  calendar: {
    title: 'Lịch của tôi',
    monthPattern: "'Tháng' M 'năm' yyyy",
    dayPattern: "EEEE, d 'tháng' M",
    weekdays: 'T2 T3 T4 T5 T6 T7 CN',
    previous: 'Tháng trước',
    next: 'Tháng sau',
    today: 'Hôm nay',
    inMonth: 'Trong tháng',
    wholeMonth: 'Cả tháng',
    legend: { workshop: 'Tập huấn của tôi', event: 'Sự kiện tôi theo dõi' },
    counts: { workshop_other: '{{count}} buổi tập huấn', event_other: '{{count}} sự kiện' },
    emptyMonth: 'Buổi tập huấn bạn đăng ký và sự kiện bạn theo dõi sẽ hiện ở đây.',
    emptyDay: 'Ngày này bạn chưa có lịch.',
    findWorkshop: 'Tìm buổi tập huấn',
  },
};
