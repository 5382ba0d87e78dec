import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import useWriteBlock from '../../hooks/useWriteBlock';
import { describeError } from '../../utils/describeError';
import Button from '../ui/Button';
import Column from '../ui/Column';
import Notice from '../ui/Notice';
import Text from '../ui/Text';

export default function SubmitButton({ form, whileSuspended, disabled, ...props }) {
  const { t } = useTranslation();
  const block = useWriteBlock({ whileSuspended });
  const {
    isSubmitting,
    errors: { root, ...fieldErrors },
  } = useFormState({ control: form.control });
  return (
    <Column>
      {block && <Notice tone="warning" message={block} />}
      {root?.refusal && !block && (
        <Notice
          tone="danger"
          message={describeError({ code: root.refusal.type, limit: root.refusal.limit })}
        />
      )}
      <Button
        onPress={form.submit}
        loading={isSubmitting}
        disabled={disabled || block}
        {...props}
      />
      {/* In a long form the field at fault may be out of sight. */}
      {Object.keys(fieldErrors).length > 0 && (
        <Text variant="meta" tone="danger" centred>
          {t('common.checkFields')}
        </Text>
      )}
    </Column>
  );
}
