import { useTheme } from '../../context/ThemeContext';
import { Ionicons } from '../../styles/typefaces';

export default function Icon({ name, size = 20, tone = 'secondary' }) {
  return <Ionicons name={name} size={size} color={useTheme().colors[tone]} aria-hidden />;
}
