import { selectionAsync } from 'expo-haptics';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedReaction, type AnimatedRef } from 'react-native-reanimated';
import Sortable, { useCommonValuesContext } from 'react-native-sortables';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon, type IconName } from '@/components/common/Icon';
import { MenuSheet } from '@/components/common/MenuSheet';
import { Touchable } from '@/components/common/Touchable';
import { moveItem } from '@/domain/editor/edits';
import { useRecipeFormContext } from '@/hooks/useRecipeForm';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import { setLineFocus } from '@/stores/editor';
import { showToast } from '@/stores/toast';
import { radii, sizes } from '@/styles/theme';

export type ScrollViewRef = AnimatedRef<KeyboardAwareScrollViewRef>;

export interface LineProps {
  lineId: string;
  index: number;
  /** Names the line for screen readers, such as "Step 2". */
  label: string;
  handle: ReactNode;
}

interface LineAction {
  name: 'moveUp' | 'moveDown' | 'remove';
  label: string;
  icon: IconName;
  onPress: () => void;
}

interface LineListProps {
  name: 'ingredientIds' | 'stepIds';
  /** The scroll view that follows a dragged line. */
  scrollViewRef: ScrollViewRef;
  getLabel: (lineId: string, index: number) => string;
  renderLine: (line: LineProps) => ReactNode;
}

/** The list cannot drag until it has measured its lines. A drag that began earlier would end as a press. */
function useCanDrag(): boolean {
  const { usesAbsoluteLayout } = useCommonValuesContext();
  const [canDrag, setCanDrag] = useState(false);
  useAnimatedReaction(
    () => usesAbsoluteLayout.get(),
    (isMeasured) => scheduleOnRN(setCanDrag, isMeasured),
  );
  return canDrag;
}

function LineHandle({
  label,
  actions,
  onPress,
}: {
  label: string;
  actions: LineAction[];
  onPress: () => void;
}): ReactNode {
  const canDrag = useCanDrag();
  return (
    <Sortable.Handle>
      <Touchable
        accessibilityLabel={`${label} options`}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ name }) => name === nativeEvent.actionName)?.onPress()
        }
        onPress={onPress}
        style={[styles.handle, { pointerEvents: canDrag ? 'auto' : 'none' }]}
      >
        <Icon name="reorder-two-outline" size={22} color="textMuted" />
      </Touchable>
    </Sortable.Handle>
  );
}

/** Lines that are reordered by dragging their handles. The handle's menu and screen-reader actions move and remove. */
export function LineList({ name, scrollViewRef, getLabel, renderLine }: LineListProps): ReactNode {
  const { control, getValues, setValue } = useRecipeFormContext();
  const lineIds = useWatch({ control, name });
  const menu = useSheetTarget<{ label: string; actions: LineAction[] }>();

  function moveLine(index: number, offset: number): void {
    setValue(name, moveItem(lineIds, index, offset));
    AccessibilityInfo.announceForAccessibility(`Moved to position ${index + offset + 1} of ${lineIds.length}`);
  }

  function removeLine(lineId: string, index: number): void {
    const message = `${getLabel(lineId, index)} removed`;
    setLineFocus(null);
    setValue(
      name,
      lineIds.filter((id) => id !== lineId),
    );
    showToast(message, {
      label: 'Undo',
      onPress: () => setValue(name, moveItem([lineId, ...getValues(name)], 0, index)),
    });
  }

  function getActions(lineId: string, index: number): LineAction[] {
    const actions: LineAction[] = [];
    if (index > 0)
      actions.push({ name: 'moveUp', label: 'Move up', icon: 'arrow-up', onPress: () => moveLine(index, -1) });
    if (index < lineIds.length - 1) {
      actions.push({ name: 'moveDown', label: 'Move down', icon: 'arrow-down', onPress: () => moveLine(index, 1) });
    }
    actions.push({ name: 'remove', label: 'Remove', icon: 'trash-outline', onPress: () => removeLine(lineId, index) });
    return actions;
  }

  function renderItem({ item: lineId, index }: { item: string; index: number }): ReactNode {
    const label = getLabel(lineId, index);
    const actions = getActions(lineId, index);
    const handle = <LineHandle label={label} actions={actions} onPress={() => menu.open({ label, actions })} />;
    return renderLine({ lineId, index, label, handle });
  }

  return (
    <>
      <Sortable.Grid
        data={lineIds}
        renderItem={renderItem}
        customHandle
        overDrag="vertical"
        activeItemScale={1}
        inactiveItemOpacity={0.7}
        itemEntering={null}
        itemExiting={null}
        itemsLayoutTransitionMode="reorder"
        scrollableRef={scrollViewRef}
        onDragStart={() => void selectionAsync()}
        onDragEnd={({ data }) => setValue(name, data)}
      />
      {menu.target && (
        <MenuSheet
          isOpen={menu.isOpen}
          onClose={menu.close}
          title={menu.target.label}
          items={menu.target.actions.map(({ name, ...item }) => ({ ...item, isDestructive: name === 'remove' }))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
