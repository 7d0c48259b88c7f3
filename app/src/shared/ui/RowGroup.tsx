import { Children, Fragment, isValidElement } from 'react';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { Card, Divider } from './layout';

type RowGroupProps = Pick<ViewProps, 'role' | 'aria-label'> & {
  children: ReactNode;
};

/** A card of rows with a divider between each two. */
export const RowGroup = ({ children, ...accessibility }: RowGroupProps) => (
  <Card $flush {...accessibility}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
  </Card>
);
