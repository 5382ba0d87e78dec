import { useTranslation } from 'react-i18next';
import { useFeedQuery } from '../../api/feed';
import ConfirmAddressPrompt from '../../components/account/ConfirmAddressPrompt';
import CardSection from '../../components/lists/CardSection';
import QueryScreen from '../../components/lists/QueryScreen';
import ModerationEntry from '../../components/moderation/ModerationEntry';
import EmptyState from '../../components/ui/EmptyState';
import AreaTiles from './AreaTiles';
import GreetingCard from './GreetingCard';
import { homeAreas } from './homeAreas';

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation();

  function renderFeed(feed) {
    const filled = homeAreas.filter(({ section }) => section && feed[section.name].length > 0);
    if (filled.length === 0) {
      return (
        <EmptyState
          icon="language-outline"
          message={t('home.empty')}
          action={{
            title: t('home.completeProfile'),
            onPress: () => navigation.navigate('EditProfile'),
          }}
        />
      );
    }
    return filled.map(({ screen, section }) => (
      <CardSection
        key={screen}
        onSeeAll={() => navigation.navigate(screen)}
        items={feed[section.name]}
        {...section}
      />
    ));
  }

  // Almost any change made elsewhere can show in the feed, so it is renewed at every return.
  return (
    <QueryScreen
      query={useFeedQuery()}
      freshForMs={0}
      header={
        <>
          <GreetingCard />
          <ConfirmAddressPrompt />
          <ModerationEntry />
          <AreaTiles areas={homeAreas.filter(({ tile }) => tile)} />
        </>
      }
    >
      {renderFeed}
    </QueryScreen>
  );
}
