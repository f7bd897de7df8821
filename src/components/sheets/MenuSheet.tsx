import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ListGroup } from '../lists/ListGroup';
import { ListRow } from '../lists/ListRow';
import { IconTile } from '../media/IconTile';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuItem {
  label: string;
  subtitle?: string;
  icon: LucideIcon;
  onPress: () => void;
  isDestructive?: boolean;
}

interface MenuSheetProps extends Pick<SheetProps, 'title' | 'subtitle' | 'onClose'> {
  /** False entries are left out. */
  items: (MenuItem | false)[];
}

/** A list of commands. Choosing one closes the sheet. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {items
          .filter(item => item !== false)
          .map(({ label, subtitle, icon, onPress, isDestructive }) => (
            <ListRow
              key={label}
              title={label}
              subtitle={subtitle}
              titleColor={isDestructive ? 'danger' : 'text'}
              leading={
                <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} size={36} />
              }
              hasChevron={false}
              onPress={() => {
                sheetProps.onClose();
                onPress();
              }}
            />
          ))}
      </ListGroup>
    </Sheet>
  );
}
