import { create } from 'zustand';

export interface Question {
  title: string;
  body?: string;
  /** The label of the button that goes ahead. */
  action: string;
  /** The label of the button that does not. */
  decline?: string;
  destructive?: boolean;
}

export const useOpenQuestion = create<{ open: (Question & { answer(agreed: boolean): void }) | null }>(
  () => ({ open: null }),
);

/** Our own dialog, since `Alert.alert` does nothing in a browser. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const answer = (agreed: boolean): void => {
      useOpenQuestion.setState({ open: null });
      resolve(agreed);
    };
    useOpenQuestion.setState({ open: { ...question, answer } });
  });
}
