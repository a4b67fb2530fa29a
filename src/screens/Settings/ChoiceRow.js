import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { createStylesHook } from '../../theme';

/** A row of a ListGroup with a SegmentedControl beneath its title. */
export function ChoiceRow({ icon, title, subtitle, ...controlProps }) {
  const styles = useStyles();

  return (
    <>
      <ListRow icon={icon} title={title} subtitle={subtitle} />
      <View style={styles.control}>
        <SegmentedControl label={title} {...controlProps} />
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  control: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));
