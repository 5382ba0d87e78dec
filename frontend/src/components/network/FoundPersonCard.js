import { standingOf } from '@chalkbridge/rules/network';
import { useTranslation } from 'react-i18next';
import { dotted, languageName } from '../../utils/names';
import { formatDateTime } from '../../utils/time';
import PersonCard from '../lists/PersonCard';
import ConnectAction from './ConnectAction';

// Vietnamese capitalises its word for "language" only at the start of a sentence.
const nameInSentence = (code) => languageName(code).replace(/^Tiếng /, 'tiếng ');

/** Someone from a search or a suggestion, which also says why. */
export default function FoundPersonCard({ person }) {
  const { t } = useTranslation();
  const { sharedLanguages = [], mutualCount, relation } = person;
  const languages = sharedLanguages.map(nameInSentence).join(', ');
  const note = dotted(
    languages && t('network.alsoTeaches', { languages }),
    mutualCount && t('network.mutual', { count: mutualCount }),
    standingOf(relation) === 'waiting' &&
      t('network.waitUntil', { date: formatDateTime(relation.canAskFrom) }),
  );
  return <PersonCard person={person} note={note} action={<ConnectAction person={person} />} />;
}
