import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import {
  useClipPlayback,
  type ClipOptions,
} from '../../hooks/practice/useClipPlayback';
import { spacing } from '../../theme';
import { useFormat } from '../../utils/format';
import { Card, IconButton, Notice, Row, Stack, Text } from '../ui';
import { Waveform } from './Waveform';

/** The player of one clip. Key it by `url`. */
export function ClipPlayer({
  title,
  ...clip
}: ClipOptions & { title: string }): ReactElement {
  const { t } = useTranslation(['practice', 'common']);
  const { formatClock } = useFormat();
  const {
    status,
    needsConnection,
    positionSeconds,
    durationSeconds,
    play,
    pause,
    seekTo,
  } = useClipPlayback(title, clip);
  const waveformWidth = useRef(1);

  if (needsConnection) {
    return <Notice icon={WifiOff} message={t('audio.needsConnection')} />;
  }
  if (status === 'failed') {
    return (
      <Notice
        tone="danger"
        message={t('audio.failed')}
        actionLabel={t('common:actions.retry')}
        onAction={play}
      />
    );
  }
  const isPlaying = status === 'playing';
  const canSeek = !clip.singleHearing && status !== 'idle';
  const isExhausted = Boolean(clip.singleHearing) && status === 'ended';
  return (
    <Card padding={spacing.sm}>
      <Row gap={spacing.sm}>
        <IconButton
          icon={isPlaying ? Pause : Play}
          label={t(isPlaying ? 'audio.pause' : 'audio.play')}
          variant="primary"
          fill="onPrimary"
          size={52}
          loading={status === 'loading'}
          disabled={isExhausted}
          onPress={isPlaying ? pause : play}
        />
        <Stack flex={1} gap={2}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            disabled={!canSeek}
            onLayout={event =>
              (waveformWidth.current = event.nativeEvent.layout.width)
            }
            onPressIn={({ nativeEvent }) =>
              seekTo(
                (durationSeconds * nativeEvent.locationX) /
                  waveformWidth.current,
              )
            }
          >
            <Waveform
              fraction={durationSeconds && positionSeconds / durationSeconds}
            />
          </Pressable>
          <Row justify="space-between">
            <Text variant="micro">{formatClock(positionSeconds)}</Text>
            {clip.singleHearing && (
              <Text variant="micro" color="textSecondary" style={styles.hint}>
                {t(isExhausted ? 'audio.heard' : 'audio.singleHearing')}
              </Text>
            )}
            <Text variant="micro" color="textSecondary">
              {formatClock(durationSeconds)}
            </Text>
          </Row>
        </Stack>
        {!clip.singleHearing && (
          <IconButton
            icon={RotateCcw}
            label={t('audio.replay')}
            variant="tonal"
            disabled={status === 'loading'}
            onPress={() => {
              if (canSeek) {
                seekTo(0);
              }
              play();
            }}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ hint: { flexShrink: 1 } });
