import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
}

/** react-native-web waits 50 ms before it shows a press, and lets Space press buttons only. */
function browserProps({ role, disabled, onPress }: TouchableProps): object {
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    onPress();
  };
  return { delayPressIn: 0, onKeyDown };
}

/** The base of all that can be pressed. It dims under the finger, which costs no layout as a ripple would. */
export function Touchable({ onPress, style, role = 'button', ...pressable }: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      onPress={() => void onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...(Platform.OS === 'web' && browserProps({ role, onPress, disabled: pressable.disabled }))}
      {...pressable}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
