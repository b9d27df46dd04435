import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { gap } from '@/constants/design';
import { Hairline } from './Hairline';
import { Panel } from './Panel';

interface RowPanelProps extends Pick<ViewProps, 'role' | 'aria-label'> {
  children: ReactNode;
}

/** A panel of rows with a hairline between each two. */
export function RowPanel({ children, ...props }: RowPanelProps): ReactElement {
  return (
    <Panel style={styles.panel} {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Hairline />}
            {row}
          </Fragment>
        ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingVertical: gap.xs },
});
