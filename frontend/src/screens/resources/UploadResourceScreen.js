import { chosenFile } from '@chalkbridge/rules/files';
import { resourceInput } from '@chalkbridge/rules/library';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import TransferProgress from '../../components/files/TransferProgress';
import CatalogueFields, { UNCATALOGUED } from '../../components/forms/CatalogueFields';
import FileField from '../../components/forms/FileField';
import ResourceFields from '../../components/forms/ResourceFields';
import SubmitButton from '../../components/forms/SubmitButton';
import Card from '../../components/ui/Card';
import FootBar from '../../components/ui/FootBar';
import Screen from '../../components/ui/Screen';
import Text from '../../components/ui/Text';
import { useFeedback } from '../../context/FeedbackContext';
import useExit from '../../hooks/useExit';
import useForm from '../../hooks/useForm';
import useLeavingQuestion from '../../hooks/useLeavingQuestion';
import useMember from '../../hooks/useMember';
import useUpload from '../../hooks/useUpload';
import { suggestionsFor } from './suggestions';

export default function UploadResourceScreen() {
  const { t } = useTranslation();
  const exit = useExit();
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
      exit.replace('Resource', { id });
    },
  });

  useLeavingQuestion(upload.isActive, (action) => {
    const hasFinished = action?.type === 'REPLACE';
    const question = t('library.leaveUpload', { returnObjects: true });
    return hasFinished || confirm({ ...question, destructive: true });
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
      <FootBar>
        <TransferProgress transfer={upload} />
        {!upload.isActive && (
          <SubmitButton form={form} icon="cloud-upload-outline" title={t('library.upload')} />
        )}
      </FootBar>
    </>
  );
}

const styles = StyleSheet.create({ sent: { opacity: 0.45, pointerEvents: 'none' } });
