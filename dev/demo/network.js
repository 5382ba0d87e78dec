const CIRCLES = {
  lan: ['minh', 'huong', 'sarah', 'yuki', 'camille', 'centre'],
  duc: ['minh', 'sarah', 'centre'],
  thao: ['yuki', 'centre', 'jiwoo'],
  sarah: ['minh', 'school', 'tom'],
  moderator: ['huong', 'camille', 'linh'],
  linh: ['huong', 'wei'],
};

const WAITING = [
  { from: 'lan', to: 'wei', daysAgo: 4 },
  { from: 'tom', to: 'lan', daysAgo: 2 },
  { from: 'linh', to: 'lan', daysAgo: 0.3 },
];

const circleEvent = ([from, others], index) => ({
  daysAgo: 54 - index,
  async happen({ services: { network }, members }) {
    for (const to of others) {
      const { id } = await network.ask(members[from], members[to].id);
      await network.accept(members[to], id);
    }
  },
});

const requestEvent = ({ from, to, daysAgo }) => ({
  daysAgo,
  happen: ({ services, members }) => services.network.ask(members[from], members[to].id),
});

export const networkEvents = [
  ...Object.entries(CIRCLES).map(circleEvent),
  ...WAITING.map(requestEvent),
];
