import { PRIVACY_NOTICE } from '@chalkbridge/rules/privacyNotice';
import { useTranslation } from 'react-i18next';
import { useContactQuery } from '../../api/privacy';
import { AwaitingData } from '../../components/lists/queryState';
import Card from '../../components/ui/Card';
import Screen from '../../components/ui/Screen';
import Text from '../../components/ui/Text';

export default function PrivacyNoticeScreen() {
  const { i18n } = useTranslation();
  const operator = useContactQuery();
  const { introduction, sections, contact } = PRIVACY_NOTICE[i18n.language];
  return (
    <Screen tabIndex={0}>
      <Card tinted>
        <Text variant="reading">{introduction}</Text>
      </Card>
      {sections.map(({ heading, text }) => (
        <Card key={heading} title={heading}>
          <Text>{text}</Text>
        </Card>
      ))}
      <Card title={contact.heading}>
        <Text>{contact.text}</Text>
        {operator.data ? (
          <Text selectable variant="label">
            {operator.data.contactEmail}
          </Text>
        ) : (
          <AwaitingData query={operator} />
        )}
      </Card>
    </Screen>
  );
}
