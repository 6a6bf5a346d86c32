import { useMemo } from 'react';
import { createItemActions, type ItemActions } from '../session/itemActions';
import { useSession } from './ClientProvider';

export function useItemActions(): ItemActions {
  const session = useSession();
  return useMemo(() => createItemActions(session), [session]);
}
