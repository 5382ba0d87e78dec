import { canChangeAccountType, isOrganisation } from '@chalkbridge/rules/permissions';
import { ACCOUNT_TYPES, profileChanges } from '@chalkbridge/rules/profiles';
import { useTranslation } from 'react-i18next';
import ChoiceField from '../../components/forms/ChoiceField';
import DiscardDraftButton from '../../components/forms/DiscardDraftButton';
import SubmitButton from '../../components/forms/SubmitButton';
import TagsField from '../../components/forms/TagsField';
import TextField from '../../components/forms/TextField';
import {
  IntroductionFields,
  TeachingFields,
  VisibilityField,
} from '../../components/profile/profileFields';
import Notice from '../../components/ui/Notice';
import Screen from '../../components/ui/Screen';
import StepCard from '../../components/ui/StepCard';
import { useFeedback } from '../../context/FeedbackContext';
import useExit from '../../hooks/useExit';
import useMember from '../../hooks/useMember';
import useProfileForm from '../../hooks/useProfileForm';
import { optionsOf } from '../../utils/names';
import PhotoCard from './PhotoCard';

const DRAFT = 'profile';

// The photo is saved as soon as it is chosen, so an old draft must not bring another back.
const FIELDS = Object.keys(profileChanges.omit({ photoKey: true }).shape);

const editablePartOf = (profile) => Object.fromEntries(FIELDS.map((name) => [name, profile[name]]));

export default function EditProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const exit = useExit();
  const { toast } = useFeedback();
  const { profile } = useMember();
  const types = ACCOUNT_TYPES.filter((type) => canChangeAccountType(profile.accountType, type));
  const form = useProfileForm({
    defaults: editablePartOf(profile),
    draft: DRAFT,
    onSaved() {
      toast(t('profile.saved'));
      exit.goBack();
    },
  });

  return (
    <Screen>
      <PhotoCard profile={profile} />
      <StepCard>
        {types.length > 1 && (
          <ChoiceField
            form={form}
            name="accountType"
            label={t('profile.accountType')}
            options={optionsOf(types, 'accountTypes')}
          />
        )}
        <IntroductionFields form={form} />
        <TextField
          form={form}
          name="bio"
          multiline
          label={t('profile.bio', { context: profile.accountType })}
          hint={t('profile.bioHint')}
        />
      </StepCard>
      <StepCard>
        <TeachingFields form={form} />
        <TagsField
          form={form}
          name="expertise"
          label={t('profile.expertise')}
          hint={t('profile.expertiseHint')}
        />
      </StepCard>
      {isOrganisation(profile) ? (
        <Notice message={t('profile.organisationNote')} />
      ) : (
        <StepCard>
          <VisibilityField form={form} />
        </StepCard>
      )}
      <SubmitButton form={form} title={t('common.save')} />
      <DiscardDraftButton
        draft={DRAFT}
        title={t('profile.discard')}
        onDiscarded={navigation.goBack}
      />
    </Screen>
  );
}
