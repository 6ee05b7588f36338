import { useState } from 'react';

interface TextFormProps {
  label: string;
  submitLabel: string;
  initialText?: string;
  onSubmit: (text: string) => void;
}

export function TextForm({
  label,
  submitLabel,
  initialText = '',
  onSubmit,
}: TextFormProps) {
  const [text, setText] = useState(initialText);
  return (
    <form
      className="row"
      onSubmit={(event) => {
        event.preventDefault();
        onSubmit(text);
      }}
    >
      <input
        type="text"
        required
        aria-label={label}
        placeholder={label}
        value={text}
        onChange={(event) => setText(event.target.value)}
      />
      <button>{submitLabel}</button>
    </form>
  );
}
