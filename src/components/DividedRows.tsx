import { Fragment, type ReactElement } from 'react';
import { Divider } from './Divider';
import { Column } from './Stack';

/** A short list of keyed rows with hairlines between them. Long lists use List. */
export function DividedRows({ children }: { children: ReactElement[] }) {
  return (
    <Column>
      {children.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Column>
  );
}
