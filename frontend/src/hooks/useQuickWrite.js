import { useFeedback } from '../context/FeedbackContext';
import { describeError } from '../utils/describeError';

/** For a mutation that one tap makes, with no form to show its refusal: a toast tells instead. */
export default function useQuickWrite([mutate]) {
  const { toast } = useFeedback();
  return async (input) => {
    const { error } = await mutate(input);
    if (error) toast(describeError(error));
  };
}
