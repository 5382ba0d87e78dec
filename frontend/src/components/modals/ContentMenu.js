import useMember from '../../hooks/useMember';
import useOwnerActions from '../../hooks/useOwnerActions';
import useReportAction from '../../hooks/useReportAction';
import ActionMenu from './ActionMenu';

/** The menu of something that a member wrote: Edit and Delete for its author, Report for others. */
export default function ContentMenu({ kind, id, authorId, label, share = [], ...changing }) {
  const isMine = useMember().id === authorId;
  const own = useOwnerActions(changing);
  const report = useReportAction({ targetType: kind, targetId: id, authorId });
  return <ActionMenu label={label} actions={[...share, ...(isMine ? own : [report])]} />;
}
