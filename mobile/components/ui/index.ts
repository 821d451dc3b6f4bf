export { ActionRow } from './ActionRow';
export { Avatar, type AvatarProps } from './Avatar';
export { Badge } from './Badge';
export { Banner } from './Banner';
export { BottomPanel } from './BottomPanel';
export { Button, type ButtonVariant } from './Button';
export { Card } from './Card';
export { ConfirmSheet } from './ConfirmSheet';
export {
  FontScaleContext,
  IsJapaneseContext,
  PressFeedbackContext,
  useFontScale,
  useIsCompactHeight,
  useIsLargeText,
  useIsSpaceLimited,
} from './contexts';
export { EmptyState } from './EmptyState';
export { ErrorState } from './ErrorState';
export { FieldError } from './FieldError';
export { Glow } from './Glow';
export { Icon, type IconName } from './Icon';
export { IconButton } from './IconButton';
export { ListRow } from './ListRow';
export { OnboardingStep } from './OnboardingStep';
export { Orb } from './Orb';
export { OrbStage } from './OrbStage';
export { PermissionState } from './PermissionState';
export { ProgressBar } from './ProgressBar';
export { RadioRow } from './RadioRow';
export { Screen, useBottomInset } from './Screen';
export { ScreenHeader } from './ScreenHeader';
export { ScrollRegion } from './ScrollRegion';
export { Section } from './Section';
export { SegmentedControl } from './SegmentedControl';
export { Sheet } from './Sheet';
export { Skeleton } from './Skeleton';
export { SlidingIndicator } from './SlidingIndicator';
export { SpringPressable, type SpringPressableProps } from './SpringPressable';
export { Stat } from './Stat';
export { Switch } from './Switch';
export { SwitchRow } from './SwitchRow';
export { Text } from './Text';
export { TextField, type TextFieldProps } from './TextField';
export { TextScaleLimit } from './TextScaleLimit';
export { ToastProvider, useToast } from './Toast';
