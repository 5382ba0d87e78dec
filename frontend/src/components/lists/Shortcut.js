import { useNavigation } from '@react-navigation/native';
import Button from '../ui/Button';

/** A quiet button over a list, which opens a related screen. */
export default function Shortcut({ screen, ...button }) {
  const { navigate } = useNavigation();
  return <Button variant="plain" size="small" onPress={() => navigate(screen)} {...button} />;
}
