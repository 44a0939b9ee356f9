import {type ReactElement, useId} from 'react';
import Svg, {Circle, ClipPath, Defs, G, Rect} from 'react-native-svg';
import {Card, Row, ScreenLayout, Text} from '../../components';
import type {Preferences} from '../../core/preferencesSlice';
import {useChangePreferences, usePreferences} from '../../hooks/usePreferences';
import {type Colors, darkColors, lightColors} from '../../theme';
import {OptionTile} from './OptionTile';

type ThemeName = Preferences['theme'];

export const THEME_LABELS: Record<ThemeName, string> = {
  light: 'Light',
  dark: 'Dark',
  system: 'System',
};

/** A miniature of Today in a 60 × 100 view box. */
function PagePreview({colors}: {colors: Colors}): ReactElement {
  return (
    <>
      <Rect width={60} height={100} rx={7} fill={colors.background} />
      <Rect width={60} height={42} rx={7} fill={colors.gradientEnd} />
      <Rect width={60} height={13} rx={6} fill={colors.header} />
      <Rect x={4} y={33} width={52} height={29} rx={5} fill={colors.surface} />
      <Circle
        cx={30}
        cy={30}
        r={11}
        fill={colors.header}
        stroke={colors.surface}
        strokeWidth={4}
      />
      <Rect
        x={12}
        y={49}
        width={36}
        height={7}
        rx={3.5}
        fill={colors.primary}
      />
      <Rect x={4} y={66} width={52} height={13} rx={5} fill={colors.surface} />
      <Rect x={4} y={83} width={52} height={13} rx={5} fill={colors.surface} />
    </>
  );
}

function ThemePreview({theme}: {theme: ThemeName}): ReactElement {
  const clipId = useId();
  return (
    <Svg width="100%" height={128} viewBox="0 0 60 100">
      <Defs>
        <ClipPath id={clipId}>
          <Rect x={30} width={30} height={100} />
        </ClipPath>
      </Defs>
      <PagePreview colors={theme === 'dark' ? darkColors : lightColors} />
      {theme === 'system' && (
        <G clipPath={`url(#${clipId})`}>
          <PagePreview colors={darkColors} />
        </G>
      )}
    </Svg>
  );
}

export function AppearanceScreen(): ReactElement {
  const preferences = usePreferences();
  const changePreferences = useChangePreferences();
  return (
    <ScreenLayout title="Appearance">
      <Card title="Theme">
        <Row role="radiogroup" aria-label="Theme" align="stretch" gap="sm">
          {(['light', 'dark', 'system'] as const).map(theme => (
            <OptionTile
              key={theme}
              label={THEME_LABELS[theme]}
              isSelected={theme === preferences.theme}
              onPress={() => changePreferences({theme})}>
              <ThemePreview theme={theme} />
            </OptionTile>
          ))}
        </Row>
        <Text variant="caption" color="textMuted">
          System follows your phone. Light is the easiest to read on the
          handlebar in sunshine.
        </Text>
      </Card>
    </ScreenLayout>
  );
}
