import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import ConfirmDialog from '../components/modals/ConfirmDialog';
import Toast from '../components/ui/Toast';

const TOAST_MS = 4500;
const FeedbackContext = createContext();

export function FeedbackProvider({ children }) {
  const [question, setQuestion] = useState();
  const [toast, setToast] = useState();

  const feedback = useMemo(
    () => ({
      /** Asks `{ title, message, confirmLabel, destructive? }`, and resolves to the answer. */
      confirm: (asked) => new Promise((resolve) => setQuestion({ ...asked, resolve })),
      toast: (message) => setToast({ message }),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(setToast, TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function answer(confirmed) {
    question.resolve(confirmed);
    setQuestion();
  }

  return (
    <FeedbackContext value={feedback}>
      {children}
      {question && <ConfirmDialog {...question} onAnswer={answer} />}
      {toast && <Toast message={toast.message} />}
    </FeedbackContext>
  );
}

export const useFeedback = () => useContext(FeedbackContext);
