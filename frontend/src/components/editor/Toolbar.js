import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useFeedback } from '../../context/FeedbackContext';
import { themedStyles } from '../../context/ThemeContext';
import useFilePicker from '../../hooks/useFilePicker';
import { radius, TOUCH_SIZE } from '../../styles/tokens';
import PickerProblem from '../files/PickerProblem';
import Button from '../ui/Button';
import Touchable from '../ui/Touchable';
import FormatIcon from './FormatIcon';
import { keepFocus } from './keepFocus';
import LinkSheet from './LinkSheet';
import PictureSheet from './PictureSheet';
import ReadingSheet from './ReadingSheet';

const TEXT_TOOLS = ['bold', 'italic', 'underline', 'reading'];
const EMBED_TOOLS = ['picture', 'mention'];
const LAYOUT_TOOLS = ['link', 'bulletList', 'orderedList', 'blockquote', 'table'];
const TABLE_ACTIONS = ['addRow', 'addColumn', 'deleteRow', 'deleteColumn', 'deleteTable'];
const SHEETS = { link: LinkSheet, reading: ReadingSheet, picture: PictureSheet };
const ONE_ROW_FROM_WIDTH = 520;

/** A slim toolbar keeps to one row on a phone, where it shares the screen with a thread and a keyboard. */
export default function Toolbar({ editor, withEmbeds, isSlim }) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const styles = useStyles();
  const picker = useFilePicker('picture');
  const [isUnfolded, setUnfolded] = useState(!isSlim);
  const showsAll = useWindowDimensions().width >= ONE_ROW_FROM_WIDTH || isUnfolded;
  const tools = [
    ...TEXT_TOOLS,
    ...(withEmbeds ? EMBED_TOOLS : []),
    ...(showsAll ? LAYOUT_TOOLS : ['more']),
  ];
  const { selection, sheet, setSheet, run } = editor;
  const { formats } = selection;
  const ToolSheet = SHEETS[sheet?.tool];
  const inTable = formats.includes('table');

  async function deleteTable() {
    const confirmed = await confirm({
      title: t('editor.tools.deleteTable'),
      message: t('editor.deleteTableWarning'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (confirmed) run('deleteTable');
  }

  async function pickPicture() {
    const file = await picker.pick();
    if (file) setSheet({ tool: 'picture', file });
  }

  function press(tool) {
    if (tool === 'more') setUnfolded(true);
    else if (tool === 'picture' && selection.description === undefined) pickPicture();
    else if (tool in SHEETS) setSheet({ tool });
    else if (tool === 'deleteTable' || (tool === 'table' && inTable)) deleteTable();
    else run(tool);
  }

  function finish(command, argument) {
    setSheet(undefined);
    run(command, argument);
  }

  return (
    <>
      <View role="toolbar" aria-label={t('editor.toolbar')} onMouseDown={keepFocus}>
        <View style={[styles.bar, styles.formats]}>
          {tools.map((format) => {
            const active = formats.includes(format);
            return (
              <Touchable
                key={format}
                aria-pressed={active}
                accessibilityState={{ selected: active }}
                disabled={!editor.ready}
                onPress={() => press(format)}
                style={[styles.tool, active && styles.active]}
              >
                <View role="img" aria-label={t(`editor.tools.${format}`)} style={styles.icon}>
                  <FormatIcon format={format} tone={active ? 'primary' : 'text'} />
                </View>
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
      <PickerProblem problem={picker.problem} />
      {ToolSheet && (
        <ToolSheet
          {...selection}
          file={sheet.file}
          onFinish={finish}
          onClose={() => setSheet(undefined)}
        />
      )}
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
  icon: { alignItems: 'center' },
  active: { backgroundColor: colors.tint },
}));
