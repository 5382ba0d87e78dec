import { useFeedback } from '../context/FeedbackContext';
import { describeError } from '../utils/describeError';

/** For a mutation that one tap makes, with no form to show its refusal: a toast tells instead. */
export default function useQuickWrite([mutate, state]) {
  const { toast } = useFeedback();
  async function write(input) {
    const { error } = await mutate(input);
    if (error) toast(describeError(error));
  }

  return [write, state];
}
