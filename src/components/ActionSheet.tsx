import { ListGroup, ListRow, type ListRowProps } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export type SheetAction = ListRowProps & { onPress: () => void };

interface ActionSheetProps extends Omit<SheetProps, 'children' | 'footer'> {
  actions: readonly SheetAction[];
}

/** A menu. Choosing an action closes it first. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {actions.map((action, index) => (
          <ListRow
            key={index}
            trailing={null}
            {...action}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
