import Ionicons from '@react-native-vector-icons/ionicons';
import { useTheme } from '../../context/ThemeContext';

export default function Icon({ name, size = 20, tone = 'secondary' }) {
  return <Ionicons name={name} size={size} color={useTheme().colors[tone]} aria-hidden />;
}
