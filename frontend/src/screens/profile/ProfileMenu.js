import { standingOf } from '@chalkbridge/rules/network';
import ActionMenu from '../../components/modals/ActionMenu';
import useBlockAction from '../../hooks/useBlockAction';
import useConnectionActions from '../../hooks/useConnectionActions';
import useMemberModerationActions from '../../hooks/useMemberModerationActions';
import useReportAction from '../../hooks/useReportAction';
import useShareActions from '../../hooks/useShareActions';

export default function ProfileMenu({ profile }) {
  const { userId, relation } = profile;
  const { remove } = useConnectionActions(profile, relation.connection);
  const actions = [
    ...useShareActions({ kind: 'profile', id: userId }),
    ...useMemberModerationActions(profile),
    standingOf(relation) === 'connected' && remove,
    useReportAction({ targetType: 'profile', targetId: userId, authorId: userId }),
    useBlockAction(profile, relation.blocked),
  ];
  return <ActionMenu actions={actions} />;
}
