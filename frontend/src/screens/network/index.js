import { useNetworkSummaryQuery } from '../../api/network';

export default [
  {
    name: 'Network',
    path: 'network',
    title: 'network.title',
    tabIcon: 'people',
    useTabCount: () => useNetworkSummaryQuery().data?.incomingCount,
  },
  { name: 'Requests', path: 'network/requests', title: 'network.requests' },
  { name: 'Connections', path: 'network/connections', title: 'network.mine' },
  { name: 'BlockedMembers', path: 'settings/blocked', title: 'blocking.title' },
];
