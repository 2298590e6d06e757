import type { Photo } from '@tackle/core';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { Column } from '@/ui/layout';
import { Thumbnail } from '@/ui/picture';
import { Text } from '@/ui/text';
import { useIsCramped } from '@/ui/theme';
import { Touch } from '@/ui/touch';

/** An item's photo beside its title, as listings and orders show it. */
export function ItemRow({
  item,
  href,
  children,
}: {
  item: { photo: Photo; title: string };
  href?: Href;
  children: ReactNode;
}) {
  const isCramped = useIsCramped();
  const Frame = href ? Touch : Column;
  return (
    <Frame {...(href && { href })} style={{ flexDirection: isCramped ? 'column' : 'row', gap: 12 }}>
      <Thumbnail photo={item.photo} />
      <Column gap={2} grow={!isCramped}>
        <Text numberOfLines={2}>{item.title}</Text>
        {children}
      </Column>
    </Frame>
  );
}
