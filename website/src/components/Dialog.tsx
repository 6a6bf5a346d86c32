import { close } from 'ionicons/icons';
import { useId, type ReactNode } from 'react';
import { IconButton } from './Button';
import styles from './Dialog.module.css';
import { Modal } from './Modal';

interface DialogProps {
  title: string;
  description?: string;
  size?: 'small' | 'medium' | 'large';
  onClose: () => void;
  /** Makes the dialog a form, which Enter and a `type="submit"` button in `footer` submit. */
  onSubmit?: () => void;
  /** The buttons, main one last. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A titled modal that is open while it is mounted. At phone widths it is a bottom sheet. */
export function Dialog(props: DialogProps) {
  const { title, description, size = 'medium', onClose, onSubmit, footer, children } = props;
  const titleId = useId();
  const descriptionId = useId();
  // The browser's validation stays on: only it can tell a half-typed date from an empty one.
  const Layout = onSubmit ? 'form' : 'div';
  return (
    <Modal
      className={styles.dialog}
      data-size={size}
      aria-labelledby={titleId}
      aria-describedby={description && descriptionId}
      onClose={onClose}
    >
      <Layout
        className={styles.layout}
        onSubmit={(event) => {
          event.preventDefault();
          onSubmit?.();
        }}
      >
        <div className={styles.header}>
          <h2 id={titleId}>{title}</h2>
          <IconButton icon={close} label="Close" onClick={onClose} />
          {description && <p id={descriptionId}>{description}</p>}
        </div>
        {children && <div className={styles.body}>{children}</div>}
        {footer && <div className={styles.footer}>{footer}</div>}
      </Layout>
    </Modal>
  );
}
