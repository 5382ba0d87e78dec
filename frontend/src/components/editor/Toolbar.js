import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useFeedback } from '../../context/FeedbackContext';
import { themedStyles } from '../../context/ThemeContext';
import { radius, TOUCH_SIZE } from '../../styles/tokens';
import Button from '../ui/Button';
import Touchable from '../ui/Touchable';
import FormatIcon from './FormatIcon';
import LinkSheet from './LinkSheet';

const FORMATS = ['bold', 'italic', 'bulletList', 'orderedList', 'blockquote', 'link', 'table'];
const TABLE_ACTIONS = ['addRow', 'addColumn', 'deleteRow', 'deleteColumn', 'deleteTable'];

// In a browser a pressed button would take the focus from the text, and the keyboard would close.
const keepFocus = (event) => event.preventDefault();

export default function Toolbar({ selection: { formats, href }, disabled, onRun }) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const styles = useStyles();
  const [linking, setLinking] = useState(false);
  const inTable = formats.includes('table');

  async function deleteTable() {
    const confirmed = await confirm({
      title: t('editor.tools.deleteTable'),
      message: t('editor.deleteTableWarning'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (confirmed) onRun('deleteTable');
  }

  function press(tool) {
    if (tool === 'link') setLinking(true);
    else if (tool === 'deleteTable' || (tool === 'table' && inTable)) deleteTable();
    else onRun(tool);
  }

  return (
    <>
      <View role="toolbar" aria-label={t('editor.toolbar')} onMouseDown={keepFocus}>
        <View style={[styles.bar, styles.formats]}>
          {FORMATS.map((format) => {
            const active = formats.includes(format);
            return (
              <Touchable
                key={format}
                label={t(`editor.tools.${format}`)}
                aria-pressed={active}
                accessibilityState={{ selected: active }}
                disabled={disabled}
                onPress={() => press(format)}
                style={[styles.tool, active && styles.active]}
              >
                <FormatIcon format={format} tone={active ? 'primary' : 'text'} />
              </Touchable>
            );
          })}
        </View>
        {inTable && (
          <ScrollView horizontal keyboardShouldPersistTaps="always" style={styles.bar}>
            {TABLE_ACTIONS.map((action) => (
              <Button
                key={action}
                title={t(`editor.tools.${action}`)}
                variant="plain"
                size="small"
                onPress={() => press(action)}
              />
            ))}
          </ScrollView>
        )}
      </View>
      {linking && <LinkSheet href={href} onRun={onRun} onClose={() => setLinking(false)} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    backgroundColor: colors.background,
  },
  formats: { flexDirection: 'row', flexWrap: 'wrap' },
  tool: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  active: { backgroundColor: colors.tint },
}));
