import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { useFieldStyles } from './fieldStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './platform/Input';
import { size, space, useTheme } from './theme';

interface SearchFieldProps {
  label: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
  onBlur?: () => void;
}

/** The input keeps its own text, so that a keystroke need not render it. */
export function SearchField({ label, onChangeText, ...focus }: SearchFieldProps): ReactNode {
  const field = useFieldStyles();
  const { colors } = useTheme();
  const input = useRef<TextInput>(null);
  const [filled, setFilled] = useState(false);
  const change = (text: string): void => {
    setFilled(text !== '');
    onChangeText(text);
  };
  const clear = (): void => {
    change('');
    input.current?.clear();
    input.current?.focus();
  };
  return (
    <View style={styles.frame}>
      <Input
        ref={input}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        onChangeText={change}
        {...focus}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        style={[field.box, field.text, styles.input, filled && styles.filled]}
      />
      <View style={styles.glass}>
        <Icon icon={Search} tone="muted" size={18} />
      </View>
      {filled && (
        <IconButton
          icon={X}
          tone="muted"
          label="Clear search"
          onPress={clear}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: { paddingLeft: 38, paddingVertical: space.sm },
  filled: { paddingRight: size.target },
  glass: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: space.xxs },
});
