import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { AVATAR_COLORS } from '../../themes/colors';
import { createThemedStyles } from '../../themes/theme';
import { RADII } from '../../themes/tokens';
import { Text } from '../text/Text';

export interface AvatarProps {
  name: string;
  photoUri: string | null;
  size?: number;
  shape?: 'circle' | 'square';
  /** Shows the green mark of a participant who is checked in. */
  isPresent?: boolean;
  /** Draws the initials in white on this colour instead of in ink on a pastel. */
  darkFill?: string;
}

function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.trim().split(/\s+/);
  return [firstWord, otherWords.pop() ?? '']
    .map(word => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

function getAvatarColor(name: string): string | undefined {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length];
}

/** A photo, or initials without one. Decorative: the name always appears beside it. */
export function Avatar({
  name,
  photoUri,
  size = 44,
  shape = 'circle',
  isPresent = false,
  darkFill,
}: AvatarProps): ReactElement {
  const styles = useStyles();
  const frame = {
    width: size,
    height: size,
    borderRadius: size * (shape === 'circle' ? 0.5 : 0.26),
  };
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        frame,
        !photoUri && { backgroundColor: darkFill ?? getAvatarColor(name) },
      ]}
    >
      {photoUri ? (
        <Image source={{ uri: photoUri }} style={frame} accessibilityIgnoresInvertColors />
      ) : (
        <Text
          weight="semibold"
          color={darkFill ? 'white' : 'ink'}
          maxFontSizeMultiplier={1}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {getInitials(name)}
        </Text>
      )}
      {isPresent && <View style={styles.mark} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: { alignItems: 'center', justifyContent: 'center' },
  mark: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 17,
    height: 17,
    borderRadius: RADII.pill,
    borderWidth: 2.5,
    borderColor: colors.surface,
    backgroundColor: colors.successMark,
  },
}));
