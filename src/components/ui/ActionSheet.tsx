import type { ReactElement } from 'react';
import { View } from 'react-native';
import { durations } from '../../theme';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import type { IconComponent } from './Icon';
import { ListRow } from './ListRow';

export interface SheetAction {
  label: string;
  description?: string;
  icon?: IconComponent;
  destructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends Pick<
  BottomSheetProps,
  'visible' | 'onClose' | 'title' | 'subtitle'
> {
  actions: readonly SheetAction[];
}

/** iOS presents a picker, a share sheet or another sheet only once the previous Modal is gone. */
export const SHEET_DISMISS_DELAY_MS = durations.sheet + 80;

/** Closes itself, then runs the chosen action. */
export function ActionSheet({
  actions,
  ...sheetProps
}: ActionSheetProps): ReactElement {
  function runAction(action: SheetAction): void {
    sheetProps.onClose();
    // The exit timer starts after the closing render, however long that takes.
    requestAnimationFrame(() =>
      setTimeout(action.onPress, SHEET_DISMISS_DELAY_MS),
    );
  }

  return (
    <BottomSheet {...sheetProps}>
      <View>
        {actions.map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            destructive={action.destructive}
            disabled={action.disabled}
            right={null}
            onPress={() => runAction(action)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
