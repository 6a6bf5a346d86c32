import type { MissingValueLink } from '@vitrine/domain';
import { chevronForward } from 'ionicons/icons';
import { Link } from 'react-router';
import { Icon } from '../../components/Icon';
import { createListUrl } from '../../navigation/urls';
import styles from './InsightsPage.module.css';

export function FilterLink({ label, filter }: MissingValueLink) {
  return (
    <Link className={styles.filterLink} to={createListUrl('owned', { filters: [filter] })}>
      {label}
      <Icon icon={chevronForward} />
    </Link>
  );
}
