import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { describeFile } from '../../utils/fileFacts';
import { dotted, languageName } from '../../utils/names';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Column from '../ui/Column';
import IconDisc from '../ui/IconDisc';
import Row from '../ui/Row';
import Text from '../ui/Text';
import CardFooter from './CardFooter';

export const TYPE_LOOKS = {
  lessonPlan: { icon: 'clipboard-outline', tone: 'primary' },
  lecture: { icon: 'easel-outline', tone: 'warning' },
  video: { icon: 'play-circle-outline', tone: 'info' },
  reference: { icon: 'book-outline', tone: 'success' },
};

export const audienceOf = ({ language, levels }, t) =>
  dotted(languageName(language), levels.map((level) => t(`levels.${level}`)).join(', '));

export default function ResourceCard({ resource }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, tone } = TYPE_LOOKS[resource.type];
  return (
    <Card onPress={() => navigation.navigate('Resource', { id: resource.id })}>
      {resource.hidden && (
        <Badge tone="warning" icon="eye-off-outline" label={t('common.hidden')} />
      )}
      <Row top gap="m">
        <IconDisc square size={52} name={icon} tone={tone} />
        <Column grow gap="xs">
          <Text variant="title" numberOfLines={3}>
            {resource.title}
          </Text>
          <Text tone="secondary" numberOfLines={2}>
            {audienceOf(resource, t)}
          </Text>
          <Text variant="meta" tone="secondary">
            {dotted(t(`library.types.${resource.type}`), describeFile(resource))}
          </Text>
        </Column>
      </Row>
      <CardFooter person={resource.owner} time={resource.createdAt} />
    </Card>
  );
}
