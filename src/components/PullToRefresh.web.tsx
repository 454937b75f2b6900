import { useRef, useState, type ReactElement, type TouchEvent } from 'react';
import { ActivityIndicator, type RefreshControlProps } from 'react-native';
import { useColors } from '../theme/colors';
import { t } from '../utils/i18n/t';

const TRIGGER_HEIGHT = 56;
const RESISTANCE = 2;

/** react-native-web draws no refresh control. It hands this one the scroll view as its child. */
export function PullToRefresh({
  refreshing,
  onRefresh,
  children,
}: RefreshControlProps): ReactElement {
  const { accentText } = useColors();
  const startY = useRef<number | null>(null);
  const [pulled, setPulled] = useState(0);
  const height = refreshing ? TRIGGER_HEIGHT : pulled;

  function begin({ currentTarget, touches }: TouchEvent): void {
    startY.current = currentTarget.lastElementChild?.scrollTop === 0 ? touches[0]!.clientY : null;
  }

  function move({ touches }: TouchEvent): void {
    if (startY.current === null) return;
    setPulled(
      Math.min(TRIGGER_HEIGHT, Math.max(0, (touches[0]!.clientY - startY.current) / RESISTANCE)),
    );
  }

  function end(): void {
    if (pulled === TRIGGER_HEIGHT) onRefresh?.();
    setPulled(0);
  }

  return (
    <div
      onTouchStart={begin}
      onTouchMove={move}
      onTouchEnd={end}
      onTouchCancel={end}
      style={{ display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0 }}
    >
      {height > 0 && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={accentText}
          style={{ height, opacity: height / TRIGGER_HEIGHT }}
        />
      )}
      {children}
    </div>
  );
}
