import type { PersonalDetailsEditor } from '@vitrine/client';

export interface PersonalFieldProps {
  control: PersonalDetailsEditor['form']['control'];
  isEditable: boolean;
}
