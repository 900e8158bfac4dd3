import { View, type ViewProps } from 'react-native';

/**
 * A list reuses its rows, so their order in the page is not the order on screen. With the rule for
 * `data-row` in index.html, Tab and screen readers follow the screen where `reading-flow` exists.
 */
export function ListCell({ index, style, ...props }: ViewProps & { index: number }) {
  const inOrder: object = {
    dataSet: { row: true },
    style: [style, { readingOrder: String(index) }],
  };
  return <View {...props} {...inOrder} />;
}
