import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ChoiceProps } from './choice';
import { Field, type FieldProps } from './Field';
import { useFieldStyles } from './fieldStyles';
import { makeStyles, size, space, useTheme } from './theme';

/** The platform's own picker: a wheel on iOS, a menu on Android and in a browser. */
export function Select<Value extends string>({
  options,
  value,
  onChange,
  testID,
  ...frame
}: ChoiceProps<Value> & FieldProps): ReactNode {
  const field = useFieldStyles();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Field {...frame}>
      <View style={[field.box, styles.box]}>
        <Picker
          accessibilityLabel={frame.label}
          mode="dropdown"
          selectedValue={value}
          onValueChange={(chosen) => onChange(chosen)}
          dropdownIconColor={colors.muted}
          testID={testID}
          style={[field.text, styles.picker]}
          itemStyle={[field.text, styles.wheel]}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} label={option.label} value={option.value} />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: { paddingHorizontal: space.sm, backgroundColor: colors.surface },
  picker: { minHeight: size.control - 2, borderWidth: 0, backgroundColor: colors.surface },
  wheel: { height: 120 },
}));
