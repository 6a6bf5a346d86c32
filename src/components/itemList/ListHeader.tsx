import { useConnection } from '@vitrine/client';
import { LIST_WORDING, type ItemStatus } from '@vitrine/domain';
import { memo, type ReactNode } from 'react';
import { useRootNavigation } from '../../navigation/routes';
import { selectDolls } from '../../store/selectionStore';
import { usePageGutter } from '../ContentColumn';
import { IconButton } from '../IconButton';
import { ScreenHeader } from '../ScreenHeader';

export interface ListHeaderProps {
  status: ItemStatus;
  /** A header button that only this list has. */
  extraButton?: ReactNode;
}

export const ListHeader = memo(function ListHeader({ status, extraButton }: ListHeaderProps) {
  const navigation = useRootNavigation();
  const { canEditItems } = useConnection();
  const paddingHorizontal = usePageGutter();
  return (
    <ScreenHeader title={LIST_WORDING[status].title} style={{ paddingHorizontal }}>
      <IconButton
        icon="images-outline"
        label="Coverflow"
        onPress={() => navigation.navigate('Coverflow', { status })}
      />
      {extraButton}
      {canEditItems && (
        <IconButton
          icon="checkmark-circle-outline"
          label="Select dolls"
          onPress={() => selectDolls([])}
        />
      )}
    </ScreenHeader>
  );
});
