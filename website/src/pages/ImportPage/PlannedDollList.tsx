import { usePagedList } from '@vitrine/client';
import { describePlannedDoll, type PlannedDoll } from '@vitrine/domain';
import { addCircle, checkmarkCircle, checkmarkDone } from 'ionicons/icons';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DollSummary } from '../../components/DollSummary';
import styles from './ReviewStep.module.css';

const BADGE_LOOKS = {
  inCatalog: { tone: 'success', icon: checkmarkCircle },
  new: { tone: 'accent', icon: addCircle },
  inAccount: { tone: 'neutral', icon: checkmarkDone },
} as const;

interface PlannedDollListProps {
  title: string | undefined;
  dolls: readonly PlannedDoll[];
}

export function PlannedDollList({ title, dolls }: PlannedDollListProps) {
  const { visibleValues, hasMore, showMore } = usePagedList(dolls);
  if (dolls.length === 0) return null;
  return (
    <Card title={title}>
      <ul className={styles.dolls} aria-label="Dolls in the file">
        {visibleValues.map((plannedDoll) => {
          const { doll, imageKey, matchLabel, amountLabel } = describePlannedDoll(plannedDoll);
          return (
            <li key={plannedDoll.rowNumber}>
              <DollSummary doll={doll} imageKey={imageKey}>
                <div className={styles.badges}>
                  <Badge {...BADGE_LOOKS[plannedDoll.match.kind]}>{matchLabel}</Badge>
                  {amountLabel && <Badge>{amountLabel}</Badge>}
                </div>
              </DollSummary>
            </li>
          );
        })}
      </ul>
      {hasMore && (
        <Button variant="secondary" onClick={showMore}>
          Show more dolls
        </Button>
      )}
    </Card>
  );
}
