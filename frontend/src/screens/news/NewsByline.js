import { canChangeNewsItem } from '@chalkbridge/rules/news';
import { useTranslation } from 'react-i18next';
import { useDeleteNewsItemMutation } from '../../api/news';
import ActionMenu from '../../components/modals/ActionMenu';
import PersonLink from '../../components/profile/PersonLink';
import Column from '../../components/ui/Column';
import Logo from '../../components/ui/Logo';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import useExit from '../../hooks/useExit';
import useMember from '../../hooks/useMember';
import useOwnerActions from '../../hooks/useOwnerActions';
import useShareActions from '../../hooks/useShareActions';
import { space } from '../../styles/tokens';
import { dotted } from '../../utils/names';
import { timeAgo } from '../../utils/time';

export default function NewsByline({ item, onEdit }) {
  const { t } = useTranslation();
  const exit = useExit();
  const canChange = canChangeNewsItem(useMember(), item);
  const [deleteItem] = useDeleteNewsItemMutation();
  const shownSince = item.publishedAt ?? item.createdAt;
  const detail = dotted(timeAgo(shownSince), item.editedAt > shownSince && t('news.updated'));

  const own = useOwnerActions({
    deleting: `news.deleting.${item.kind}`,
    onEdit,
    onDelete: () =>
      deleteItem(item.id)
        .unwrap()
        .then(() => exit.goBack()),
  });
  const share = useShareActions({
    kind: 'news',
    id: item.id,
    isShareable: Boolean(item.publishedAt),
  });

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
      <ActionMenu actions={canChange ? [...share, ...own] : share} />
    </Row>
  );
}
