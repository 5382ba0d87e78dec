import { useTranslation } from 'react-i18next';
import ContentMenu from '../../components/modals/ContentMenu';
import Byline from '../../components/profile/Byline';
import { whenWritten } from '../../utils/time';

/** Who wrote a post and when, with its menu. `kind` is `thread` or `reply`. */
export default function PostHeading({ kind, post, ...menu }) {
  const { t } = useTranslation();
  return (
    <Byline person={post.author} detail={whenWritten(post)} hidden={post.hidden}>
      <ContentMenu
        kind={kind}
        id={post.id}
        authorId={post.authorId}
        label={t(`forum.posts.${kind}.actions`)}
        deleting={`forum.posts.${kind}.deleting`}
        {...menu}
      />
    </Byline>
  );
}
