import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useApplicationQuery } from '../../api/jobs';
import { AwaitingData, usableData } from '../../components/lists/queryState';
import EmptyState from '../../components/ui/EmptyState';
import Screen from '../../components/ui/Screen';
import { themedStyles } from '../../context/ThemeContext';
import ApplicantList from './ApplicantList';
import ReceivedApplication from './ReceivedApplication';

// The side rail, the list, and at least a phone's width for the application.
const TWO_PANES_WIDTH = 1000;

function OpenApplication({ id, onOpen }) {
  const query = useApplicationQuery(id);
  const application = usableData(query);
  return (
    <Screen>
      {application ? (
        <ReceivedApplication application={application} onOpen={onOpen} />
      ) : (
        <AwaitingData query={query} />
      )}
    </Screen>
  );
}

/** A wide screen shows the open application beside the list. */
export default function ApplicantDeskScreen({ navigation, route }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useWindowDimensions().width >= TWO_PANES_WIDTH;
  const { openId } = route.params;
  const open = useCallback(
    (id) =>
      isWide ? navigation.setParams({ openId: id }) : navigation.navigate('Application', { id }),
    [isWide, navigation],
  );

  return (
    <View style={styles.desk}>
      <View style={isWide ? styles.list : styles.fill}>
        <ApplicantList jobId={route.params.id} openId={isWide && openId} onOpen={open} />
      </View>
      {isWide && (
        <View style={styles.fill}>
          {openId ? (
            <OpenApplication key={openId} id={openId} onOpen={open} />
          ) : (
            <EmptyState icon="reader-outline" message={t('applications.pickOne')} />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  desk: { flex: 1, flexDirection: 'row' },
  list: { width: 400, borderEndWidth: 1, borderEndColor: colors.hairline },
  fill: { flex: 1 },
}));
