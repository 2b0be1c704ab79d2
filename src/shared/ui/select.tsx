import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colours, fonts, typeScale } from '@/shared/theme';

import type { ChoiceProps } from './segmented-control';
import { Text } from './text';

export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
  className = '',
}: ChoiceProps<Value> & { className?: string }): ReactElement {
  return (
    <View className={`gap-2 ${className}`}>
      <Text variant="eyebrow" tone="muted" aria-hidden>
        {label}
      </Text>
      <View className="overflow-hidden rounded-control border border-outline bg-card px-3">
        <Picker
          accessibilityLabel={label}
          selectedValue={value}
          onValueChange={(picked) => onChange(picked)}
          dropdownIconColor={colours.muted}
          style={[styles.option, styles.picker]}
          itemStyle={[styles.option, styles.wheel]}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} style={styles.listed} />
          ))}
        </Picker>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  option: { color: colours.ink, fontFamily: fonts.regular, fontSize: typeScale.heading.size },
  picker: { minHeight: 52, borderWidth: 0, backgroundColor: colours.card },
  wheel: { height: 132 },
  // Android's list would take its colours from the system theme.
  listed: { color: colours.ink, backgroundColor: colours.card },
});
