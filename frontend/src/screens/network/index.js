import { useNetworkSummaryQuery } from '../../api/network';

export default [
  {
    name: 'Network',
    path: 'network',
    title: 'network.title',
    tabIcon: 'people',
    useTabCount: () => useNetworkSummaryQuery().data?.incomingCount,
    load: () => import('./NetworkScreen'),
  },
  {
    name: 'Requests',
    path: 'network/requests',
    title: 'network.requests',
    load: () => import('./RequestsScreen'),
  },
  {
    name: 'Connections',
    path: 'network/connections',
    title: 'network.mine',
    load: () => import('./ConnectionsScreen'),
  },
  {
    name: 'BlockedMembers',
    path: 'settings/blocked',
    title: 'blocking.title',
    load: () => import('./BlockedMembersScreen'),
  },
];
