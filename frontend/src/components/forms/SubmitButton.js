import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import useWriteBlock from '../../hooks/useWriteBlock';
import { selectOnline } from '../../store/connection';
import { describeError } from '../../utils/describeError';
import Button from '../ui/Button';
import Column from '../ui/Column';
import Notice from '../ui/Notice';
import Text from '../ui/Text';

function Refusal(refusal) {
  const { t } = useTranslation();
  const isBackOnline = useSelector(selectOnline) && refusal.code === 'unreachable';
  return (
    <Notice tone="danger" message={isBackOnline ? t('common.wasCut') : describeError(refusal)} />
  );
}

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
      {root?.refusal && !block && <Refusal code={root.refusal.type} limit={root.refusal.limit} />}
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
