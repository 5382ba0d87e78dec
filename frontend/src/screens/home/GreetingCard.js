import { useTranslation } from 'react-i18next';
import Card from '../../components/ui/Card';
import Column from '../../components/ui/Column';
import Logo from '../../components/ui/Logo';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import useMember from '../../hooks/useMember';
import { languageNames } from '../../utils/names';

function partOfDay() {
  const hour = new Date().getHours();
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export default function GreetingCard() {
  const { t } = useTranslation();
  const { profile } = useMember();
  return (
    <Card tinted>
      <Row gap="m">
        <Column grow gap="xs">
          <Text tone="secondary">{t(`home.greetings.${partOfDay()}`)}</Text>
          <Text variant="header" numberOfLines={2}>
            {profile.displayName}
          </Text>
        </Column>
        <Logo size={48} />
      </Row>
      <Text variant="meta" tone="secondary" numberOfLines={2}>
        {t('home.yourLanguages', { languages: languageNames(profile.languages) })}
      </Text>
    </Card>
  );
}
