import { Children, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

import { colours } from '@/shared/theme';

import { Icon, type IconName, IconTile } from './icon';
import { Text, type Tone } from './text';
import { useLargeText } from './use-text-scale';

interface RowContent {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColour?: string;
  tone?: Tone;
}

interface RowProps extends RowContent, Pick<PressableProps, 'role' | 'aria-checked'> {
  onPress?: () => void;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

const LAYOUT = 'min-h-14 flex-row items-center gap-3 px-4 py-3';

export function Row({
  title,
  subtitle,
  icon,
  iconColour,
  tone,
  onPress,
  trailing,
  ...semantics
}: RowProps): ReactElement {
  const largeText = useLargeText();
  const content = (
    <>
      {icon && !largeText && <IconTile name={icon} colour={iconColour} />}
      <View className="flex-1">
        <Text variant="label" tone={tone}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" />)}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${LAYOUT} active:bg-raised`}
      {...semantics}
    >
      {content}
    </Pressable>
  ) : (
    <View className={LAYOUT}>{content}</View>
  );
}

export function SwitchRow({
  value,
  onChange,
  ...content
}: RowContent & { value: boolean; onChange: (value: boolean) => void }): ReactElement {
  return (
    <Row
      {...content}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          className={`w-[50px] rounded-full p-[3px] ${value ? 'items-end bg-accent' : 'items-start bg-outline'}`}
        >
          <View className={`h-6 w-6 rounded-full ${value ? 'bg-ground' : 'bg-ink'}`} />
        </View>
      }
    />
  );
}

export function ChoiceRow({
  selected,
  ...props
}: RowContent & { selected: boolean; onPress: () => void }): ReactElement {
  return (
    <Row
      {...props}
      role="radio"
      aria-checked={selected}
      trailing={
        <Icon
          name={selected ? 'check-circle' : 'circle-outline'}
          size={24}
          colour={selected ? colours.accent : colours.outline}
        />
      }
    />
  );
}

/** A card of rows with a hairline between them. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="gap-px overflow-hidden rounded-card border border-line bg-line">
      {Children.map(children, (row) => (row ? <View className="bg-card">{row}</View> : null))}
    </View>
  );
}

/** A row that leaves the app. */
export function LinkRow(props: RowContent & { onPress: () => void }): ReactElement {
  return <Row {...props} role="link" trailing={<Icon name="open-in-new" size={18} />} />;
}
