import {memo, useDeferredValue} from 'react';

import GridColumn from './GridColumn';

const isDayBoundary = (columns, columnIndex) =>
  columnIndex > 0 && columns[columnIndex].member === columns[0].member && columns[1].member !== columns[0].member;

/** Columns mostly past `viewportWidth` update in a later render, so that a large team does not slow a day change. */
const GridColumns = ({layout, viewportWidth}) => {
  const deferredLayout = useDeferredValue(layout);
  return layout.columns.map((_, columnIndex) => {
    const isDeferred =
      (columnIndex + 0.5) * layout.columnWidth > viewportWidth && columnIndex < deferredLayout.columns.length;
    const columnLayout = isDeferred ? deferredLayout : layout;
    return (
      <GridColumn
        key={columnIndex}
        column={columnLayout.columns[columnIndex]}
        layout={columnLayout}
        hasStrongBorder={isDayBoundary(layout.columns, columnIndex)}
      />
    );
  });
};

export default memo(GridColumns);
