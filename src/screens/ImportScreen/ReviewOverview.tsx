import type { ReviewedPlan } from '@vitrine/client';
import { IMPORT_WORDING, type SharingNotice } from '@vitrine/domain';
import { spacing } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { ImportStatusBanner } from './ImportStatusBanner';
import { RejectedRowsBanner } from './RejectedRowsBanner';

function SharingCard({ notice }: { notice: SharingNotice }) {
  const isStacked = useHasLargeText();
  return (
    <Card title={notice.title}>
      <Text variant="footnote" color="textSecondary">
        {notice.message}
      </Text>
      <Card isInset style={styles.fields}>
        {notice.fields.map(({ label, sampleText }) => (
          <View key={label} style={!isStacked && styles.field}>
            <Text variant="label" style={!isStacked && styles.fieldLabel}>
              {label}
            </Text>
            <Text
              variant="footnote"
              color="textSecondary"
              numberOfLines={2}
              style={!isStacked && styles.samples}
            >
              {sampleText}
            </Text>
          </View>
        ))}
      </Card>
    </Card>
  );
}

function NoticeList({ notices }: { notices: string[] }) {
  return (
    <View style={styles.notices}>
      {notices.map((notice, index) => (
        <Text key={index} variant="footnote">
          {notice}
        </Text>
      ))}
    </View>
  );
}

/** Everything that the review says above its list of dolls. */
export function ReviewOverview({ review }: { review: ReviewedPlan }) {
  const { plan, sharingNotice, keptValueNotices, rowNotices } = review;
  return (
    <View style={styles.overview}>
      <ImportStatusBanner errorMessage={null} />
      <StatRow
        stats={review.stats.map(({ label, value, tone }) => ({
          label,
          value,
          color: tone === 'neutral' ? 'primary' : tone,
        }))}
      />
      <RejectedRowsBanner title={review.rejectedRowsTitle} rows={plan.rejectedRows} />
      {sharingNotice && <SharingCard notice={sharingNotice} />}
      {keptValueNotices.length > 0 && (
        <Banner icon="lock-closed-outline" title={IMPORT_WORDING.keptValuesTitle}>
          <NoticeList notices={keptValueNotices} />
        </Banner>
      )}
      {rowNotices.length > 0 && (
        <Banner icon="information-circle-outline">
          <NoticeList notices={rowNotices} />
        </Banner>
      )}
      {review.canImport && (
        <Text role="heading" variant="overline" color="textSecondary" style={styles.totals}>
          {review.totalsText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
  notices: { gap: spacing.sm, paddingVertical: spacing.xs },
  fields: { gap: spacing.sm, padding: spacing.md },
  field: { flexDirection: 'row', gap: spacing.md },
  fieldLabel: { flex: 1 },
  samples: { flex: 2 },
  totals: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
