import { useImperativeHandle, useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

interface ListCellProps extends ViewProps {
  index: number;
  ref: Ref<View | null>;
}

const indexes = new WeakMap<Element, number>();

/** Works outwards from one cell that stays put: moving the keyboard's would take its focus away. */
function putInOrder(list: Element): void {
  const indexOf = (cell: Element): number => indexes.get(cell) ?? 0;
  const cells = [...list.children].sort((first, second) => indexOf(first) - indexOf(second));
  const focused = cells.findIndex((cell) => cell.querySelector(':focus-visible'));
  const fixed = focused >= 0 ? focused : cells.length >> 1;
  cells.slice(fixed).reduce((above, cell) => {
    if (above.nextElementSibling !== cell) above.after(cell);
    return cell;
  });
  cells.slice(0, fixed + 1).reduceRight((below, cell) => {
    if (below.previousElementSibling !== cell) below.before(cell);
    return cell;
  });
}

/**
 * FlashList reuses rows without moving them in the page, but the Tab key and screen readers go by
 * the page's order. These cells keep it the same as the order on screen.
 */
export function ListCell({ index, ref, ...view }: ListCellProps): ReactElement {
  const cell = useRef<View>(null);
  useImperativeHandle<View | null, View | null>(ref, () => cell.current, []);

  useLayoutEffect(() => {
    const element = cell.current as unknown as Element;
    indexes.set(element, index);
    // Once every cell of this commit has its new index.
    queueMicrotask(() => element.parentElement && putInOrder(element.parentElement));
  }, [index]);

  return <View ref={cell} {...view} />;
}
