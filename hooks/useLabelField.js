import { useState } from 'react';

/**
 * The text and error of a field for a category's label. Refused text stays in the field.
 * @param {string} initial
 * @param {(text: string) => string | null} accept Returns why it refuses, if it does.
 * @param {() => void} [onAccepted]
 */
export function useLabelField(initial, accept, onAccepted) {
  const [text, setText] = useState(initial);
  const [error, setError] = useState(null);

  function submit() {
    const refusal = accept(text);
    setError(refusal);
    if (refusal) return;
    setText(initial);
    onAccepted?.();
  }

  return {
    text,
    isEdited: text.trim() !== initial,
    submit,
    inputProps: {
      value: text,
      error,
      returnKeyType: 'done',
      // The keyboard stays up, to mend a refused name or type the next. The web reads the older prop.
      submitBehavior: 'submit',
      blurOnSubmit: false,
      onSubmitEditing: submit,
      onChangeText(next) {
        setText(next);
        setError(null);
      },
    },
  };
}
