import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { durations } from '../../../theme';
import { formatCallWindow } from '../../../utils/tickets';
import { Column, Row, Text } from '../../ui';

interface WaitMetricsProps {
  aheadCount: number;
  callWindow: { start: string; end: string } | null;
  isOnGradient?: boolean;
}

/** The headline of a wait: the people ahead, and the call window. */
export function WaitMetrics({ aheadCount, callWindow, isOnGradient }: WaitMetricsProps) {
  const { t } = useTranslation();
  const window = callWindow ? formatCallWindow(callWindow) : t('ticket.noWindow');
  const windowCaption = t(callWindow ? 'ticket.windowCaption' : 'ticket.noWindowCaption');
  return (
    <Row gap="sm" align="flex-start" wrap>
      <Metric
        value={t('ticket.ahead', { count: aheadCount })}
        caption={t('ticket.aheadCaption')}
        label={t('ticket.aheadLabel', { count: aheadCount })}
        isOnGradient={isOnGradient}
      />
      <Metric
        value={window}
        caption={windowCaption}
        label={`${windowCaption}: ${window}`}
        isOnGradient={isOnGradient}
      />
    </Row>
  );
}

interface MetricProps {
  value: string;
  caption: string;
  /** What a screen reader says for `value` and `caption`. */
  label: string;
  isOnGradient?: boolean;
}

function Metric({ value, caption, label, isOnGradient }: MetricProps) {
  return (
    <Column accessible role="group" aria-label={label} style={styles.metric}>
      {/* The key replays the animation when the value changes. */}
      <Animated.View key={value} entering={FadeIn.duration(durations.medium)}>
        <Text variant="title" color={isOnGradient ? 'onPrimary' : 'text'} align="center">
          {value}
        </Text>
      </Animated.View>
      <Text
        variant="secondary"
        color={isOnGradient ? 'onGradientMuted' : 'textMuted'}
        align="center"
      >
        {caption}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  metric: { flexGrow: 1, flexShrink: 1 },
});
