import { describePlannedDoll, type DollMatch, type PlannedDoll } from '@vitrine/domain';
import { radii, spacing, type Theme } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { Badge, type BadgeTone } from '../../components/Badge';
import { Divider } from '../../components/Divider';
import { DollSummary } from '../../components/DollSummary';
import type { IconName } from '../../components/Icon';
import { useStyles } from '../../context/ThemeContext';

const BADGE_LOOKS: Record<DollMatch['kind'], { tone: BadgeTone; icon: IconName }> = {
  inCatalog: { tone: 'success', icon: 'checkmark-circle' },
  new: { tone: 'primary', icon: 'add-circle' },
  inAccount: { tone: 'neutral', icon: 'checkmark-done' },
};

interface PlannedDollRowProps {
  plannedDoll: PlannedDoll;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list. Together the rows look like one card. */
export function PlannedDollRow({ plannedDoll, isFirst, isLast }: PlannedDollRowProps) {
  const styles = useStyles(createStyles);
  const { doll, imageKey, matchLabel, amountLabel } = describePlannedDoll(plannedDoll);
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <Divider />}
      <DollSummary doll={doll} imageKey={imageKey} style={styles.summary}>
        <View style={styles.badges}>
          <Badge label={matchLabel} {...BADGE_LOOKS[plannedDoll.match.kind]} />
          {amountLabel && <Badge label={amountLabel} />}
        </View>
      </DollSummary>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { paddingHorizontal: spacing.md + spacing.xxs, backgroundColor: colors.surface },
    firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
    lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
    summary: { paddingVertical: spacing.md },
    badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  });
