import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ActionMenu from '../../components/modals/ActionMenu';
import HiddenLabel from '../../components/moderation/HiddenLabel';
import PersonLink from '../../components/profile/PersonLink';
import Row from '../../components/ui/Row';
import { useFeedback } from '../../context/FeedbackContext';
import useMember from '../../hooks/useMember';
import useReportAction from '../../hooks/useReportAction';
import { space } from '../../styles/tokens';
import { dotted } from '../../utils/names';
import { timeAgo } from '../../utils/time';

/** Who wrote a post and when, with its menu. `kind` is `thread` or `reply`. */
export default function PostHeading({ kind, post, sharing = [], onEdit, onDelete }) {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();
  const isMine = useMember().id === post.authorId;
  const report = useReportAction({ targetType: kind, targetId: post.id, authorId: post.authorId });

  async function remove() {
    const confirmed = await confirm({
      title: t(`forum.posts.${kind}.deleteQuestion`),
      message: t(`forum.posts.${kind}.deleteWarning`),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!confirmed) return;
    await onDelete();
    toast(t(`forum.posts.${kind}.deleted`));
  }

  const actions = [
    ...sharing,
    isMine && { title: t('common.edit'), icon: 'create-outline', onPress: onEdit },
    isMine && {
      title: t('common.delete'),
      icon: 'trash-outline',
      destructive: true,
      onPress: remove,
    },
    report,
  ];

  return (
    <>
      <Row style={styles.byline}>
        <PersonLink
          person={post.author}
          detail={dotted(timeAgo(post.createdAt), post.editedAt && t('forum.edited'))}
        />
        <ActionMenu label={t(`forum.posts.${kind}.actions`)} actions={actions} />
      </Row>
      {post.hidden && <HiddenLabel explained />}
    </>
  );
}

const styles = StyleSheet.create({ byline: { marginEnd: -space.s } });
