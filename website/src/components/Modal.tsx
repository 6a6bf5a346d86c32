import { useOptionalSession } from '@vitrine/client';
import { useLayoutEffect, useRef, type ComponentProps, type SyntheticEvent } from 'react';
import { NoticeToast } from './NoticeToast';

interface ModalProps extends Omit<ComponentProps<'dialog'>, 'onClose'> {
  /** Called on Escape. The modal stays open until its owner unmounts it. */
  onClose: () => void;
}

/** A native modal `<dialog>`. A descendant with `data-autofocus` takes the initial focus. */
export function Modal({ onClose, onKeyDown, children, ...dialogProps }: ModalProps) {
  const isSignedIn = useOptionalSession() !== null;
  const dialogRef = useRef<HTMLDialogElement>(null);

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    dialog?.querySelector<HTMLElement>('[data-autofocus]')?.focus();
    // Closing before removal returns the focus to the element that opened the dialog.
    return () => dialog?.close();
  }, []);

  function requestClose(event: SyntheticEvent) {
    event.preventDefault();
    event.stopPropagation();
    onClose();
  }

  return (
    <dialog
      ref={dialogRef}
      // Browsers ignore `preventDefault` on a second `cancel` event, so Escape is taken earlier.
      onKeyDown={(event) => (event.key === 'Escape' ? requestClose(event) : onKeyDown?.(event))}
      // A dismissed file chooser also fires `cancel`, which bubbles from its input.
      onCancel={(event) => event.target === event.currentTarget && requestClose(event)}
      {...dialogProps}
    >
      {children}
      {isSignedIn && <NoticeToast />}
    </dialog>
  );
}
