import ActionMenu from '../../components/modals/ActionMenu';
import useBlockAction from '../../hooks/useBlockAction';
import useReportAction from '../../hooks/useReportAction';

export default function ConversationMenu({ partner }) {
  const { userId } = partner;
  const report = useReportAction({ targetType: 'profile', targetId: userId, authorId: userId });
  return <ActionMenu actions={[report, useBlockAction(partner)]} />;
}
