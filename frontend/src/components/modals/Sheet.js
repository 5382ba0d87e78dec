import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../context/ThemeContext';
import useWideScreen from '../../hooks/useWideScreen';
import { radius, space } from '../../styles/tokens';
import Heading from '../ui/Heading';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Overlay from './Overlay';

/** A panel at the foot of a phone, and in the middle of a wide screen. It shows while it is mounted. */
export default function Sheet({ title, onClose, footer, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useWideScreen();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, isWide && styles.centred, { paddingTop: insets.top + space.xl }]}
      >
        <View style={[styles.panel, isWide && styles.floating, { paddingBottom: insets.bottom }]}>
          <Row spread top style={styles.heading}>
            <Heading variant="header" numberOfLines={3} style={styles.title}>
              {title}
            </Heading>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  centred: { justifyContent: 'center' },
  // It comes before what dims the screen, so that the keyboard starts in it.
  panel: {
    zIndex: 1,
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.card,
  },
  floating: { borderRadius: radius.card, marginBottom: space.xl },
  heading: { paddingStart: space.l, paddingEnd: space.xs, paddingTop: space.s },
  title: { paddingVertical: space.s },
  footer: { padding: space.m, borderTopWidth: 1, borderTopColor: colors.hairline },
  body: { gap: space.m, padding: space.l, paddingTop: space.s },
}));
