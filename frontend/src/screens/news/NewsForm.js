import { canReword, NEWS_KINDS, newsInput } from '@chalkbridge/rules/news';
import { isModerator } from '@chalkbridge/rules/permissions';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useContactQuery } from '../../api/privacy';
import RichTextField from '../../components/editor/RichTextField';
import ChoiceField from '../../components/forms/ChoiceField';
import DateField from '../../components/forms/DateField';
import DiscardDraftButton from '../../components/forms/DiscardDraftButton';
import LanguagesField from '../../components/forms/LanguagesField';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import Column from '../../components/ui/Column';
import Notice from '../../components/ui/Notice';
import StepCard from '../../components/ui/StepCard';
import useForm from '../../hooks/useForm';
import useMember from '../../hooks/useMember';
import { optionsOf } from '../../utils/names';

const BLANK = {
  kind: 'news',
  title: '',
  bodyHtml: '',
  languages: [],
  eventStart: null,
  eventEnd: null,
  location: '',
};

const valuesOf = (item) =>
  Object.fromEntries(Object.entries(BLANK).map(([name, blank]) => [name, item[name] ?? blank]));

// A field that is no longer shown must not hold the form up.
const withoutHiddenFields = ({ eventStart, eventEnd, location, ...article }) =>
  article.kind === 'event' ? { ...article, eventStart, eventEnd, location } : article;

function OnlyTimesNotice() {
  const { t } = useTranslation();
  const operator = useContactQuery().data;
  return (
    <Notice
      message={`${t('news.onlyTimes')} ${operator ? t('news.otherChanges', { ...operator }) : ''}`}
    />
  );
}

export default function NewsForm({ item, draft, submitTitle, onSubmit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const form = useForm({
    schema: newsInput,
    defaults: valuesOf(item),
    toInput: withoutHiddenFields,
    draft,
    onSubmit,
  });
  const [kind, eventStart] = useWatch({ control: form.control, name: ['kind', 'eventStart'] });
  const fieldOf = (name) => ({ form, name, label: t(`news.fields.${name}`) });

  const times = kind === 'event' && (
    <>
      <DateField {...fieldOf('eventStart')} withTime hint={t('news.hints.eventStart')} />
      <DateField {...fieldOf('eventEnd')} withTime optional min={eventStart} />
    </>
  );

  return (
    <Column gap="m">
      <StepCard>
        {!canReword(member, item) && <OnlyTimesNotice />}
        {canReword(member, item) && !isModerator(member) && (
          <Notice message={t('news.reviewedFirst')} />
        )}
        {isModerator(member) && !item.id && (
          <ChoiceField {...fieldOf('kind')} options={optionsOf(NEWS_KINDS, 'news.kinds')} />
        )}
        {canReword(member, item) ? (
          <>
            <TextField wraps {...fieldOf('title')} />
            {times}
            {times && <TextField {...fieldOf('location')} hint={t('news.hints.location')} />}
            <RichTextField {...fieldOf('bodyHtml')} hint={t(`news.hints.body.${kind}`)} />
            <LanguagesField {...fieldOf('languages')} hint={t('news.hints.languages')} />
          </>
        ) : (
          times
        )}
      </StepCard>
      <Column>
        <SubmitButton form={form} title={submitTitle} />
        <DiscardDraftButton draft={draft} onDiscarded={navigation.goBack} />
      </Column>
    </Column>
  );
}
