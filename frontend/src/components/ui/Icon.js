import { useTheme } from '../../context/ThemeContext';
import { Ionicons } from '../../styles/typefaces';

/** One that stands `inText` grows with the member's text size. */
export default function Icon({ name, size = 20, tone = 'secondary', inText = false }) {
  const color = useTheme().colors[tone];
  return <Ionicons name={name} size={size} color={color} allowFontScaling={inText} aria-hidden />;
}
