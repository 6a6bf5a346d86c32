/** The question before a form with unsaved changes is left. */
export const DISCARD_WORDING = {
  title: 'Discard your changes?',
  message: "What you entered hasn't been saved.",
  confirmLabel: 'Discard changes',
  cancelLabel: 'Keep editing',
};
