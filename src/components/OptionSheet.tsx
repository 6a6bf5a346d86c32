import { Card } from './Card';
import { CheckMark } from './CheckMark';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

interface OptionSheetProps<Value> {
  isOpen: boolean;
  title: string;
  subtitle?: string;
  options: readonly Option<Value>[];
  /** The current choice. Without it, the sheet is a menu of actions. */
  value?: Value | null;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const isMenu = value === undefined;
  return (
    <Sheet {...sheetProps}>
      <Card padding="rows" isInset>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            isDestructive={option.isDestructive}
            isChecked={isMenu ? undefined : option.value === value}
            trailing={!isMenu && <CheckMark isChecked={option.value === value} />}
            onPress={() => {
              sheetProps.onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
