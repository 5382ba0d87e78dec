import { canChangeNewsItem } from '@chalkbridge/rules/news';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeleteNewsItemMutation } from '../../api/news';
import ActionMenu from '../../components/modals/ActionMenu';
import PersonLink from '../../components/profile/PersonLink';
import Column from '../../components/ui/Column';
import Logo from '../../components/ui/Logo';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import { useFeedback } from '../../context/FeedbackContext';
import useMember from '../../hooks/useMember';
import useShareActions from '../../hooks/useShareActions';
import { space } from '../../styles/tokens';
import { dotted } from '../../utils/names';
import { timeAgo } from '../../utils/time';

export default function NewsByline({ item, onEdit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, toast } = useFeedback();
  const canChange = canChangeNewsItem(useMember(), item);
  const [deleteItem] = useDeleteNewsItemMutation();
  const shownSince = item.publishedAt ?? item.createdAt;
  const detail = dotted(timeAgo(shownSince), item.editedAt > shownSince && t('news.updated'));

  async function remove() {
    const question = {
      title: t(`news.deleting.${item.kind}.question`),
      message: t(`news.deleting.${item.kind}.warning`),
    };
    if (!(await confirm({ ...question, confirmLabel: t('common.delete'), destructive: true })))
      return;
    await deleteItem(item.id).unwrap();
    toast(t(`news.deleting.${item.kind}.done`));
    if (navigation.isFocused()) navigation.goBack();
  }

  const actions = [
    ...useShareActions({ kind: 'news', id: item.id, isShareable: Boolean(item.publishedAt) }),
    canChange && { title: t('common.edit'), icon: 'create-outline', onPress: onEdit },
    canChange && {
      title: t('common.delete'),
      icon: 'trash-outline',
      destructive: true,
      onPress: remove,
    },
  ];

  return (
    <Row style={{ marginEnd: -space.s }}>
      {item.organiser ? (
        <PersonLink person={item.organiser} detail={detail} />
      ) : (
        <Row grow>
          <Logo size={36} />
          <Column grow style={{ gap: 0 }}>
            <Text variant="label">Chalkbridge</Text>
            <Text variant="meta" tone="secondary">
              {detail}
            </Text>
          </Column>
        </Row>
      )}
      <ActionMenu actions={actions} />
    </Row>
  );
}
