import { pictureInput } from '@chalkbridge/rules/editorInputs';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { themedStyles } from '../../context/ThemeContext';
import useForm from '../../hooks/useForm';
import useUpload from '../../hooks/useUpload';
import { radius } from '../../styles/tokens';
import TransferProgress from '../files/TransferProgress';
import SubmitButton from '../forms/SubmitButton';
import TextField from '../forms/TextField';
import Sheet from '../modals/Sheet';
import Button from '../ui/Button';

/** Describes and uploads a newly picked `file`, or changes the selected picture. */
export default function PictureSheet({ file, description = '', onFinish, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const upload = useUpload('picture');
  const form = useForm({
    schema: pictureInput,
    defaults: { description },
    async onSubmit(picture) {
      if (!file) return onFinish('describePicture', picture.description);
      const { fileKey } = await upload.send(file);
      return onFinish('picture', { ...picture, fileKey });
    },
  });

  return (
    <Sheet title={t('editor.tools.picture')} onClose={onClose}>
      {file && (
        <Image
          source={file.uri}
          accessibilityLabel=""
          contentFit="contain"
          style={styles.preview}
        />
      )}
      <TextField
        form={form}
        name="description"
        label={t('editor.picture.description')}
        hint={t('editor.picture.hint')}
        onSubmitEditing={form.submit}
      />
      <TransferProgress transfer={upload} />
      {file ? (
        <SubmitButton form={form} title={t('editor.picture.add')} />
      ) : (
        <>
          <Button title={t('common.done')} onPress={form.submit} />
          <Button
            title={t('editor.tools.removePicture')}
            variant="plain"
            onPress={() => onFinish('removePicture')}
          />
        </>
      )}
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  preview: { height: 160, borderRadius: radius.control, backgroundColor: colors.chip },
}));
