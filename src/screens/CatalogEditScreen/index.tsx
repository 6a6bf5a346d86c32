import { useItem } from '@vitrine/client';
import { getCatalogDoll } from '@vitrine/domain';
import { MissingDollState } from '../../components/MissingDollState';
import type { RootScreenProps } from '../../navigation/routes';
import { CatalogForm } from './CatalogForm';

function ExistingDollForm({ dollId, onSaved }: { dollId: string; onSaved: () => void }) {
  const item = useItem(dollId);
  if (item === undefined) return <MissingDollState title="Edit catalog details" />;
  return <CatalogForm target={{ doll: getCatalogDoll(item) }} onSaved={onSaved} />;
}

export function CatalogEditScreen({
  navigation,
  route: { params },
}: RootScreenProps<'CatalogEdit'>) {
  if ('dollId' in params) {
    return <ExistingDollForm dollId={params.dollId} onSaved={navigation.goBack} />;
  }
  return <CatalogForm target={params} onSaved={() => navigation.popToTop()} />;
}
