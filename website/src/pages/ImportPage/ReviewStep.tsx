import { useConnection, type ReviewedPlan } from '@vitrine/client';
import { IMPORT_WORDING } from '@vitrine/domain';
import { informationCircleOutline, lockClosedOutline } from 'ionicons/icons';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { StatRow } from '../../components/StatRow';
import pageStyles from './ImportPage.module.css';
import { PlannedDollList } from './PlannedDollList';
import { RejectedRowsBanner } from './RejectedRowsBanner';
import styles from './ReviewStep.module.css';

function NoticeList({ notices }: { notices: string[] }) {
  return notices.map((notice, index) => (
    <p key={index} className={styles.notice}>
      {notice}
    </p>
  ));
}

interface ReviewStepProps {
  review: ReviewedPlan;
  onBack: () => void;
  onImport: () => void;
}

export function ReviewStep({ review, onBack, onImport }: ReviewStepProps) {
  const { canEditCatalog } = useConnection();
  const { plan, sharingNotice, keptValueNotices, rowNotices } = review;
  return (
    <>
      <Card>
        <StatRow stats={review.stats} />
      </Card>
      <RejectedRowsBanner title={review.rejectedRowsTitle} rows={plan.rejectedRows} />
      {sharingNotice && (
        <Card title={sharingNotice.title}>
          <p className={pageStyles.footnote}>{sharingNotice.message}</p>
          <dl className={styles.sharedFields}>
            {sharingNotice.fields.map(({ label, sampleText }) => (
              <div key={label}>
                <dt>{label}</dt>
                <dd>{sampleText}</dd>
              </div>
            ))}
          </dl>
        </Card>
      )}
      {keptValueNotices.length > 0 && (
        <Banner icon={lockClosedOutline} title={IMPORT_WORDING.keptValuesTitle}>
          <NoticeList notices={keptValueNotices} />
        </Banner>
      )}
      {rowNotices.length > 0 && (
        <Banner icon={informationCircleOutline}>
          <NoticeList notices={rowNotices} />
        </Banner>
      )}
      <PlannedDollList
        title={review.canImport ? review.totalsText : undefined}
        dolls={plan.dolls}
      />
      <div className={pageStyles.actions}>
        <Button size="large" variant="secondary" onClick={onBack}>
          Back
        </Button>
        <Button size="large" disabled={!review.canImport || !canEditCatalog} onClick={onImport}>
          {review.importLabel}
        </Button>
      </div>
    </>
  );
}
