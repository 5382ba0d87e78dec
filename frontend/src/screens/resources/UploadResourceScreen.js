import { chosenFile } from '@chalkbridge/rules/files';
import { resourceInput } from '@chalkbridge/rules/library';
import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import TransferProgress from '../../components/files/TransferProgress';
import CatalogueFields, { UNCATALOGUED } from '../../components/forms/CatalogueFields';
import FileField from '../../components/forms/FileField';
import ResourceFields from '../../components/forms/ResourceFields';
import SubmitButton from '../../components/forms/SubmitButton';
import Card from '../../components/ui/Card';
import Column from '../../components/ui/Column';
import Screen from '../../components/ui/Screen';
import Text from '../../components/ui/Text';
import { useFeedback } from '../../context/FeedbackContext';
import { themedStyles } from '../../context/ThemeContext';
import useForm from '../../hooks/useForm';
import useMember from '../../hooks/useMember';
import useUpload from '../../hooks/useUpload';
import { readableWidth, space } from '../../styles/tokens';
import { suggestionsFor } from './suggestions';

export default function UploadResourceScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { confirm, toast } = useFeedback();
  const { languages, levels } = useMember().profile;
  const upload = useUpload('resource');
  const form = useForm({
    schema: resourceInput.extend({ file: chosenFile }),
    draft: 'resource:new',
    defaults: {
      file: null,
      ...suggestionsFor(),
      description: '',
      language: languages[0],
      levels,
      tags: [],
      ...UNCATALOGUED,
    },
    async onSubmit({ file, ...fields }) {
      const { id } = await upload.send(file, fields);
      toast(t('library.shared'));
      navigation.replace('Resource', { id });
    },
  });

  usePreventRemove(upload.isActive, async ({ data: { action } }) => {
    const hasFinished = action.type === 'REPLACE';
    const question = { ...t('library.leaveUpload', { returnObjects: true }), destructive: true };
    if (hasFinished || (await confirm(question))) navigation.dispatch(action);
  });

  // A suggestion replaces an earlier suggestion, never what the member entered.
  function suggest({ fileName }) {
    const earlier = suggestionsFor(form.getValues('suggestedFrom'));
    form.setValue('suggestedFrom', fileName);
    for (const [name, value] of Object.entries(suggestionsFor(fileName))) {
      if (['', earlier[name]].includes(form.getValues(name)))
        form.setValue(name, value, { shouldValidate: true });
    }
  }

  return (
    <>
      <Screen>
        <Card>
          <FileField
            form={form}
            name="file"
            purpose="resource"
            disabled={upload.isActive}
            onChosen={suggest}
          />
        </Card>
        <Card style={upload.isActive && styles.sent}>
          <ResourceFields form={form} />
        </Card>
        <Card style={upload.isActive && styles.sent}>
          <CatalogueFields form={form} />
        </Card>
        <Text variant="meta" tone="secondary" centred>
          {t('library.sharingRule')}
        </Text>
      </Screen>
      <Column style={styles.bar}>
        <Column style={styles.action}>
          <TransferProgress transfer={upload} />
          {!upload.isActive && (
            <SubmitButton form={form} icon="cloud-upload-outline" title={t('library.upload')} />
          )}
        </Column>
      </Column>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  sent: { opacity: 0.45, pointerEvents: 'none' },
  bar: { borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.card },
  action: { ...readableWidth, padding: space.m },
}));
