import { useRef } from 'react';
import { Button, type ButtonProps } from './Button';

interface FileButtonProps extends Omit<ButtonProps, 'onClick'> {
  /** The `accept` attribute of the file input. */
  accept: string;
  multiple?: boolean;
  onChooseFiles: (files: [File, ...File[]]) => void;
}

/** A button that opens the browser's file chooser. */
export function FileButton({ accept, multiple, onChooseFiles, ...buttonProps }: FileButtonProps) {
  const inputRef = useRef<HTMLInputElement>(null);

  function handleChange(input: HTMLInputElement) {
    const [firstFile, ...otherFiles] = Array.from(input.files ?? []);
    // Without the reset, choosing the same file again fires no change event.
    input.value = '';
    if (firstFile) onChooseFiles([firstFile, ...otherFiles]);
  }

  return (
    <>
      <Button {...buttonProps} onClick={() => inputRef.current?.click()} />
      <input
        ref={inputRef}
        type="file"
        hidden
        accept={accept}
        multiple={multiple}
        onChange={(event) => handleChange(event.currentTarget)}
      />
    </>
  );
}
