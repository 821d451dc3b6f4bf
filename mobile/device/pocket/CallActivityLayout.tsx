import { Button, HStack, Image, Spacer, Text, VStack, type ImageProps } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  activityBackgroundTint,
  buttonStyle,
  controlSize,
  font,
  foregroundStyle,
  padding,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';

import type { LiveStatusContent } from '@/services/pocket';

export interface CallActivityProps extends Pick<LiveStatusContent, 'title' | 'detail' | 'actions' | 'staleTitle'> {
  symbol: ImageProps['systemName'];
  color: string;
  palette: Record<'background' | 'text' | 'textSecondary' | 'primary' | 'error', string>;
}

/**
 * The `widget` directive turns this function into a string that the widget extension evaluates. It can use its
 * parameters and @expo/ui, and nothing else from this module or the app.
 */
export function renderCallActivity(props: CallActivityProps, environment: LiveActivityEnvironment): LiveActivityLayout {
  'widget';
  const palette = props.palette;
  const isStale = environment.isStale === true;
  const title = isStale ? props.staleTitle : props.title;

  const renderIcon = (size: number) => (
    <Image
      systemName={isStale ? 'questionmark.circle' : props.symbol}
      color={isStale ? palette.textSecondary : props.color}
      size={size}
      modifiers={[accessibilityLabel(title)]}
    />
  );

  const renderPanel = (inset: number) => (
    <VStack spacing={12} modifiers={[padding({ all: inset }), activityBackgroundTint(palette.background)]}>
      <HStack spacing={14}>
        {renderIcon(30)}
        <VStack alignment="leading" spacing={2}>
          <Text modifiers={[font({ size: 20, weight: 'heavy' }), foregroundStyle(palette.text)]}>{title}</Text>
          <Text modifiers={[font({ size: 15 }), foregroundStyle(palette.textSecondary)]}>
            {isStale ? 'Yamabiko' : props.detail}
          </Text>
        </VStack>
        <Spacer />
      </HStack>
      <HStack spacing={12}>
        <Spacer />
        {(isStale ? [] : props.actions).map((action) => (
          <Button
            key={action.id}
            target={action.id}
            label={action.label}
            modifiers={[
              buttonStyle('bordered'),
              controlSize('large'),
              tint(action.id === 'leave' ? palette.error : palette.primary),
            ]}
          />
        ))}
      </HStack>
    </VStack>
  );

  return {
    banner: renderPanel(16),
    expandedBottom: renderPanel(4),
    compactLeading: renderIcon(16),
    compactTrailing: <Image systemName="mountain.2.fill" color={palette.primary} size={14} />,
    minimal: renderIcon(16),
  };
}
