import { useTranslation } from 'react-i18next';
import Column from '../../components/ui/Column';
import Icon from '../../components/ui/Icon';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import { themedStyles } from '../../context/ThemeContext';
import { radius, space } from '../../styles/tokens';
import { dotted, personName } from '../../utils/names';
import { timeAgo } from '../../utils/time';
import QuotedContent from './QuotedContent';

export default function ReportReasons({ reports, reportCount }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column style={styles.panel}>
      <Row gap="xs">
        <Icon name="flag" size={14} tone="danger" />
        <Text variant="metaStrong">{t('moderation.reportCount', { count: reportCount })}</Text>
      </Row>
      {reports.map(({ id, reason, reporter, createdAt, content }) => (
        <Column key={id} gap="xs">
          <Text>{reason}</Text>
          <Text variant="meta" tone="secondary">
            {dotted(personName(reporter), timeAgo(createdAt), content && t('moderation.thenRead'))}
          </Text>
          {content && <QuotedContent content={content} />}
        </Column>
      ))}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: { padding: space.m, borderRadius: radius.control, backgroundColor: colors.background },
}));
