import { useHasPack } from '@vitrine/client';
import { useState } from 'react';
import { ListRow } from '../../components/ListRow';
import { usePackGate } from '../../hooks/usePackGate';
import { InsuranceReportSheet } from './InsuranceReportSheet';

export function InsuranceReportRow() {
  const hasPack = useHasPack('export');
  const runWithPack = usePackGate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="shield-checkmark-outline"
        title="Insurance report"
        subtitle="A PDF with photos and values"
        isLocked={!hasPack}
        onPress={() => runWithPack('export', () => setIsSheetOpen(true))}
      />
      {isSheetOpen && <InsuranceReportSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
