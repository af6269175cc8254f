import type { ReactNode } from 'react';
import { MenuFrame } from './MenuFrame';
import { MenuRow, type MenuItem } from './MenuRow';

export type { MenuItem };

type MenuSheetProps = {
  title: string;
  /** Items that do not apply can be left in as `false`. */
  items: (MenuItem | false)[];
  onClose(): void;
  above?: ReactNode;
};

/** A list of actions. Choosing one closes it. */
export function MenuSheet({ title, items, onClose, above }: MenuSheetProps) {
  function choose(item: MenuItem) {
    onClose();
    item.onPress();
  }

  return (
    <MenuFrame title={title} onClose={onClose}>
      {above}
      {items.map((item) => item && <MenuRow key={item.label} {...item} onPress={() => choose(item)} />)}
    </MenuFrame>
  );
}
