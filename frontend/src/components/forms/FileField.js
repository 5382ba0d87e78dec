import { useTranslation } from 'react-i18next';
import { themedStyles } from '../../context/ThemeContext';
import useField from '../../hooks/useField';
import useFilePicker from '../../hooks/useFilePicker';
import { radius, space } from '../../styles/tokens';
import FileSummary from '../files/FileSummary';
import PickerProblem from '../files/PickerProblem';
import Button from '../ui/Button';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import Field from './Field';

/** Holds a file from the device for `useUpload` to send. Its schema is `chosenFile`. */
export default function FileField({ form, name, label, purpose, disabled, onChosen }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value: file, onChange, error } = useField(form, name);
  const { pick, problem } = useFilePicker(purpose);

  async function choose() {
    const chosen = await pick();
    if (!chosen) return;
    onChange(chosen);
    onChosen?.(chosen);
  }

  return (
    <Field
      label={label}
      hint={!file && t(`files.accepts.${purpose}`)}
      error={problem ? undefined : error}
    >
      {file ? (
        <FileSummary file={file}>
          <Button
            variant="tinted"
            size="small"
            title={t('files.change')}
            label={t('files.changeFile', { name: file.fileName })}
            disabled={disabled}
            onPress={choose}
          />
        </FileSummary>
      ) : (
        <Touchable onPress={choose} style={[styles.slot, error && styles.invalid]}>
          <Icon name="cloud-upload-outline" size={32} tone="primary" />
          <Text variant="title" tone="primary">
            {t('files.choose')}
          </Text>
        </Touchable>
      )}
      <PickerProblem problem={problem} />
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  slot: {
    alignItems: 'center',
    gap: space.xs,
    padding: space.xl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
  invalid: { borderColor: colors.danger },
}));
