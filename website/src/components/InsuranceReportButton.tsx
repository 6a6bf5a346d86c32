import type { ItemQuery } from '@vitrine/domain';
import { useState } from 'react';
import { Button, type ButtonProps } from './Button';
import { InsuranceReportDialog } from './InsuranceReportDialog';

/** Opens the report of the owned dolls that match `query`. Show it only with the Export pack. */
export function InsuranceReportButton({
  query,
  ...buttonProps
}: { query: ItemQuery } & ButtonProps) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button variant="secondary" {...buttonProps} onClick={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <InsuranceReportDialog query={query} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
