import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../styles/tokens';
import Field from '../forms/Field';
import Button from '../ui/Button';
import { useInputStyles } from '../ui/Input';
import Spinner from '../ui/Spinner';
import Text from '../ui/Text';
import EditorFrame from './EditorFrame';
import MentionChoices from './MentionChoices';
import Toolbar from './Toolbar';
import useEditorBridge from './useEditorBridge';
import useEditorPage from './useEditorPage';

// Past its share of the window the text scrolls inside, so the toolbar and the caret stay in sight.
const SIZES = {
  medium: { minHeight: 168, windowShare: 0.4 },
  small: { minHeight: 96, windowShare: 0.22 },
};

/**
 * A form field whose value is HTML, or '' while it is blank. `withEmbeds` adds pictures and
 * mentions, and the people `nearby` are the first to be offered for a mention.
 */
export default function RichTextField({ hint, hideLabel, size = 'medium', nearby, ...field }) {
  const { t } = useTranslation();
  const input = useInputStyles();
  const page = useEditorPage();
  const editor = useEditorBridge(field);
  const { nameBeingTyped } = editor.selection;
  const { minHeight, windowShare } = SIZES[size];
  const height = Math.min(editor.height, useWindowDimensions().height * windowShare);

  return (
    <Field label={!hideLabel && field.label} hint={hint} error={editor.error}>
      <View
        style={[
          input.box,
          styles.box,
          editor.focused && input.focused,
          editor.error && input.invalid,
        ]}
      >
        <Toolbar editor={editor} withEmbeds={field.withEmbeds} isSlim={size === 'small'} />
        <View>
          <View style={[{ height: Math.max(minHeight, height) }, !editor.ready && styles.unseen]}>
            {page.html && (
              <EditorFrame html={page.html} title={field.label} {...editor.frameProps} />
            )}
          </View>
          {!editor.ready && (
            <View style={[StyleSheet.absoluteFill, styles.waiting]}>
              {page.failed ? (
                <>
                  <Text role="alert" tone="secondary" centred>
                    {t('editor.notLoaded')}
                  </Text>
                  <Button title={t('common.retry')} variant="plain" onPress={page.retry} />
                </>
              ) : (
                <Spinner size="small" />
              )}
            </View>
          )}
        </View>
        {field.withEmbeds && nameBeingTyped !== undefined && (
          <MentionChoices
            typed={nameBeingTyped}
            nearby={nearby}
            onChoose={(person) => editor.run('completeMention', person)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'column', alignItems: 'stretch', overflow: 'hidden' },
  unseen: { opacity: 0 },
  waiting: { justifyContent: 'center', paddingHorizontal: space.m },
});
