import { threadInput, TOPICS } from '@chalkbridge/rules/forum';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import RichTextField from '../../components/editor/RichTextField';
import DiscardDraftButton from '../../components/forms/DiscardDraftButton';
import PickerField from '../../components/forms/PickerField';
import SubmitButton from '../../components/forms/SubmitButton';
import TagsField from '../../components/forms/TagsField';
import TextField from '../../components/forms/TextField';
import VoiceField from '../../components/forms/VoiceField';
import Column from '../../components/ui/Column';
import StepCard from '../../components/ui/StepCard';
import { languageOptions, levelOptions, optionsOf } from '../../utils/names';
import SimilarThreads from './SimilarThreads';
import usePostForm from './usePostForm';

export default function ThreadForm({ thread, draft, submitTitle, onSubmit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title = '', language, level = null, topic = 'general', tags = [] } = thread;
  const form = usePostForm({
    post: thread,
    schema: threadInput,
    defaults: { title, language, level, topic, tags },
    draft,
    onSubmit,
  });

  return (
    <Column gap="m">
      <StepCard>
        <TextField
          form={form}
          name="title"
          wraps
          label={t('forum.threadTitle')}
          placeholder={t('forum.titlePrompt')}
        />
        {!thread.id && <SimilarThreads form={form} />}
        <RichTextField
          form={form}
          name="bodyHtml"
          label={t('forum.body')}
          placeholder={t('forum.bodyPrompt')}
          withEmbeds
        />
        <VoiceField form={form} name="voice" />
        <PickerField
          form={form}
          name="language"
          label={t('common.language')}
          hint={t('forum.languageHint')}
          options={languageOptions()}
        />
        <PickerField
          form={form}
          name="topic"
          label={t('forum.topic')}
          options={optionsOf(TOPICS, 'forum.topics')}
        />
        <PickerField
          form={form}
          name="level"
          label={t('common.level')}
          blank={t('forum.everyLevel')}
          options={levelOptions()}
        />
        <TagsField form={form} name="tags" />
      </StepCard>
      <Column>
        <SubmitButton form={form} title={submitTitle} />
        <DiscardDraftButton draft={draft} onDiscarded={navigation.goBack} />
      </Column>
    </Column>
  );
}
