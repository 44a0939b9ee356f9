import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Column,
  ConfirmSheet,
  HeaderBar,
  Icon,
  IconButton,
  Row,
  Text,
} from '../../../components';
import {useAppServices} from '../../../core/AppServicesContext';
import {useAppDispatch, useAppSelector} from '../../../core/hooks';
import {useUnits} from '../../../hooks/useUnits';
import {setGuidanceMuted} from '../../../recording/guidance/guidanceSlice';
import type {GuidanceSnapshot} from '../../../recording/guidance/guidanceTypes';
import {darkTheme, spacing, ThemeContext} from '../../../theme';
import {formatQuantity} from '../../../utils/format';
import {useRecorder} from '../../Recorder/useRecorder';
import {MANEUVER_ICONS} from '../routeText';
import {getBannerContent} from './bannerContent';

function MuteButton(): ReactElement {
  const dispatch = useAppDispatch();
  const {platform} = useAppServices();
  const isMuted = useAppSelector(state => state.guidance.isMuted);
  return (
    <IconButton
      icon={isMuted ? 'volume-off' : 'volume-high'}
      label={isMuted ? 'Unmute directions' : 'Mute directions'}
      variant="header"
      size="small"
      onPress={() => {
        platform.speech.stop();
        dispatch(setGuidanceMuted(!isMuted));
      }}
    />
  );
}

/** Takes the place of the recorder's header while a route is followed. */
export function TurnBanner({
  snapshot,
}: {
  snapshot: GuidanceSnapshot;
}): ReactElement {
  const navigation = useNavigation();
  const {guidance} = useAppServices();
  const units = useUnits();
  const lastFix = useRecorder(({gps}) => gps.lastFix);
  const [isEnding, setIsEnding] = useState(false);
  const {course, progress} = snapshot;
  const {icon, title, message, followingTurn} = getBannerContent(
    snapshot,
    lastFix,
    units,
  );
  const hasArrived = progress.status === 'arrived';
  const remainingM = hasArrived ? 0 : course.line.lengthM - progress.distanceM;
  return (
    <HeaderBar>
      {/* The header is dark in both appearances. */}
      <ThemeContext value={darkTheme}>
        <Row gap="none" style={styles.toolbar}>
          <IconButton
            icon="chevron-left"
            label="Back"
            variant="header"
            size="small"
            onPress={navigation.goBack}
          />
          <Text
            variant="bodyStrong"
            color="onHeaderMuted"
            numberOfLines={1}
            style={styles.remaining}>
            {formatQuantity(remainingM, 'distance', units)} to go
          </Text>
          <MuteButton />
          <IconButton
            icon="close"
            label="End navigation"
            variant="header"
            size="small"
            onPress={() =>
              hasArrived ? guidance.setRoute(null) : setIsEnding(true)
            }
          />
        </Row>
        <Row accessible testID="turn-banner" style={styles.turn}>
          <Icon
            name={icon}
            size={48}
            color={progress.status === 'offRoute' ? 'warning' : 'primary'}
          />
          <Column gap="none" isFlexible>
            <Row justify="space-between">
              <Text
                variant="figure"
                color="onHeader"
                maxFontSizeMultiplier={1.3}
                style={styles.title}>
                {title}
              </Text>
              {followingTurn && (
                <Row gap="xs">
                  <Text variant="caption" color="onHeaderMuted">
                    Then
                  </Text>
                  <Icon
                    name={MANEUVER_ICONS[followingTurn.maneuver]}
                    color="onHeader"
                  />
                </Row>
              )}
            </Row>
            <Text
              color="onHeader"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}>
              {message}
            </Text>
          </Column>
        </Row>
      </ThemeContext>
      <ConfirmSheet
        isVisible={isEnding}
        title="End navigation?"
        message="Your ride keeps recording."
        confirmLabel="End navigation"
        cancelLabel="Keep navigating"
        onConfirm={() => guidance.setRoute(null)}
        onCancel={() => setIsEnding(false)}
      />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  toolbar: {paddingHorizontal: spacing.sm},
  remaining: {flex: 1},
  // Tall enough for two lines, so that the map does not move at each turn.
  turn: {
    minHeight: 84,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: {fontSize: 28, lineHeight: 34},
});
