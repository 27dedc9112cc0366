import {Pressable, StyleSheet} from 'react-native';

/** The base of every control: a button that dims while it is pressed or disabled. */
const Touchable = ({isDisabled = false, style, ...pressableProps}) => (
  <Pressable
    role="button"
    disabled={isDisabled}
    style={({pressed}) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.45},
});

export default Touchable;
