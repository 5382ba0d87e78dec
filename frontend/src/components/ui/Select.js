import { Picker } from '@react-native-picker/picker';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { themedStyles } from '../../context/ThemeContext';
import { RING_ON_HOVER } from '../../styles/hover';
import { radius } from '../../styles/tokens';
import Sheet from '../modals/Sheet';
import Button from './Button';
import Touchable from './Touchable';

const IS_ANDROID = Platform.OS === 'android';

const choicesOf = (options, blank) => (blank ? [{ value: '', label: blank }, ...options] : options);

/** Opens the platform's picker when its children are tapped. `blank` labels the choice of nothing. */
export default function Select({ label, value, options, blank, onChange, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [active, setActive] = useState(false);
  // There are hundreds of languages and countries, too many to draw again with their screen.
  const items = useMemo(
    () =>
      choicesOf(options, blank).map((choice) => (
        <Picker.Item
          key={choice.value}
          value={choice.value}
          label={choice.label}
          style={IS_ANDROID ? styles.choice : undefined}
        />
      )),
    [blank, options, styles],
  );

  const picker = (props) => (
    <Picker
      aria-label={label}
      prompt={label}
      selectedValue={value ?? ''}
      onValueChange={(chosen) => onChange(chosen || null)}
      {...props}
    >
      {items}
    </Picker>
  );

  // On iOS the picker is a wheel that needs a place to stand. Elsewhere it opens its own list.
  if (Platform.OS === 'ios') {
    const chosen = choicesOf(options, blank).find((choice) => choice.value === (value ?? ''));
    return (
      <>
        <Touchable label={label} aria-valuetext={chosen?.label} onPress={() => setActive(true)}>
          {children}
        </Touchable>
        {active && (
          <Sheet title={label} onClose={() => setActive(false)}>
            {picker({ itemStyle: styles.choice })}
            <Button title={t('common.done')} onPress={() => setActive(false)} />
          </Sheet>
        )}
      </>
    );
  }
  return (
    <View dataSet={RING_ON_HOVER} style={[styles.frame, active && styles.focused]}>
      <View aria-hidden>{children}</View>
      {picker({
        style: [styles.cover, Platform.OS === 'web' && styles.choice],
        // Android's picker drops `aria-label`.
        ...(IS_ANDROID && { accessibilityLabel: label }),
        onFocus: () => setActive(true),
        onBlur: () => setActive(false),
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { maxWidth: '100%', borderRadius: radius.control },
  focused: { boxShadow: `0 0 0 2px ${colors.primary}` },
  // TalkBack skips a view that is wholly transparent.
  cover: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: IS_ANDROID ? 0.01 : 0,
    // A browser would otherwise measure every choice.
    ...Platform.select({ web: { contain: 'size' } }),
  },
  choice: { color: colors.text, backgroundColor: colors.card, fontSize: 16 },
}));
