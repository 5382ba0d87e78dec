import useWideScreen from '../../hooks/useWideScreen';
import ConversationList from './ConversationList';
import SideBySide from './SideBySide';

export default function MessagesScreen({ navigation }) {
  if (useWideScreen()) return <SideBySide />;
  return <ConversationList onOpen={(id) => navigation.navigate('Conversation', { id })} />;
}
