import type { ReactNode } from 'react';
import type { Icon } from './Glyph';
import { IconDisc } from './IconDisc';
import { Row } from './Row';
import { Sheet } from './Sheet';

export type MenuItem = {
  icon: Icon;
  label: string;
  detail?: string;
  destructive?: boolean;
  disabled?: boolean;
  onPress(): void;
};

type MenuSheetProps = {
  title: string;
  /** Items that do not apply can be left in as `false`. */
  items: (MenuItem | false)[];
  onClose(): void;
  above?: ReactNode;
  footer?: ReactNode;
};

/** A list of actions. Choosing one closes it. */
export function MenuSheet({ title, items, onClose, above, footer }: MenuSheetProps) {
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {above}
      {items
        .filter((item) => item !== false)
        .map(({ icon, destructive, onPress, ...item }) => (
          <Row
            key={item.label}
            {...item}
            tone={destructive ? 'bad' : 'main'}
            leading={<IconDisc icon={icon} tone={destructive ? 'bad' : 'link'} />}
            trailing={null}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
    </Sheet>
  );
}
