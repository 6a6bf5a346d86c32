import type { Item } from '@vitrine/domain';
import type { ComponentProps } from 'react';
import { createListUrl } from '../../navigation/urls';

interface DollLinkProps extends ComponentProps<'a'> {
  item: Item;
  isOpen: boolean;
}

/** The link of a tile or a row. `useVirtualDolls` handles its clicks and arrow keys. */
export function DollLink({ item, isOpen, ...anchorProps }: DollLinkProps) {
  return (
    <a
      href={createListUrl(item.status, { dollId: item.dollId })}
      title={item.catalogDoll.title}
      data-doll-id={item.dollId}
      aria-current={isOpen || undefined}
      {...anchorProps}
    />
  );
}
