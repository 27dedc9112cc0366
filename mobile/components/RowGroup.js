import {Children, Fragment} from 'react';
import {StyleSheet} from 'react-native';

import Card from './Card';
import Divider from './Divider';

/** A card with a divider between its children. */
const RowGroup = ({children}) => (
  <Card style={styles.group}>
    {Children.toArray(children).map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  group: {gap: 0, paddingVertical: 0},
});

export default RowGroup;
