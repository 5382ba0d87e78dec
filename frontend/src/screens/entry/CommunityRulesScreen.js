import { COMMUNITY_RULES } from '@chalkbridge/rules/communityRules';
import { useTranslation } from 'react-i18next';
import Card from '../../components/ui/Card';
import Screen from '../../components/ui/Screen';
import Text from '../../components/ui/Text';

export default function CommunityRulesScreen() {
  const { i18n } = useTranslation();
  const { introduction, rules } = COMMUNITY_RULES[i18n.language];
  return (
    // It holds no control, so the keyboard needs the scroller itself to take the focus.
    <Screen tabIndex={0}>
      <Card tinted>
        <Text variant="reading">{introduction}</Text>
      </Card>
      {rules.map(({ heading, text }, index) => (
        <Card key={heading} title={`${index + 1}. ${heading}`}>
          <Text>{text}</Text>
        </Card>
      ))}
    </Screen>
  );
}
