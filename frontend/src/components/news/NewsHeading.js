import { isOver } from '@chalkbridge/rules/timetable';
import { useTranslation } from 'react-i18next';
import { dotted, languageNames } from '../../utils/names';
import Column from '../ui/Column';
import DateTile from '../ui/DateTile';
import IconDisc from '../ui/IconDisc';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** Further props go to the title. */
export default function NewsHeading({ item, ...props }) {
  const { t } = useTranslation();
  const isEvent = item.kind === 'event';
  const kind = isEvent && isOver(item) ? t('news.pastEvent') : t(`news.kinds.${item.kind}`);
  return (
    <Row top gap="m">
      {isEvent ? (
        <DateTile date={item.eventStart} />
      ) : (
        <IconDisc square name="newspaper-outline" tone="info" size={52} />
      )}
      <Column grow gap="xs">
        <Text {...props}>{item.title}</Text>
        <Text variant="meta" tone="secondary">
          {dotted(kind, languageNames(item.languages))}
        </Text>
      </Column>
    </Row>
  );
}
